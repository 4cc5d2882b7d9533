import type * as Print from './print';

let frame: HTMLIFrameElement | undefined;

export const printPage: typeof Print.printPage = async (name, html) => {
  // The last frame stays until now, because some browsers print after `print()` has returned.
  frame?.remove();
  const page = (frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html }));
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow!.print();
};
