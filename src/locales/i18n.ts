import './plural-rules';
import { i18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

// English has no catalog: its messages stand in the source and are compiled when first shown.
const compiled = new Map<string, CompiledMessage>();
i18n.setMessagesCompiler((message) => {
  if (!compiled.has(message)) compiled.set(message, compileMessage(message));
  return compiled.get(message)!;
});
i18n.loadAndActivate({ locale: 'en', messages: {} });
