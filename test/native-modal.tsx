import { createContext, use, useLayoutEffect, useState } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

const Presenter = createContext({ isPresenting: false });

/** React Native's Modal as iOS has it: one whose presenter shows another never shows, and is not tried again. */
export default function Modal({ children }: ModalProps) {
  const presenter = use(Presenter);
  const [own] = useState({ isPresenting: false });
  const [isRefused, setRefused] = useState(false);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the refusal comes as the view is mounted
    if (Platform.OS === 'ios' && presenter.isPresenting) return setRefused(true);
    Object.assign(presenter, { isPresenting: true });
    return () => void Object.assign(presenter, { isPresenting: false });
  }, [presenter]);
  return <Presenter value={own}>{!isRefused && <View>{children}</View>}</Presenter>;
}
