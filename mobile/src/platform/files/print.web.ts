export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.setAttribute('aria-hidden', 'true');
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
