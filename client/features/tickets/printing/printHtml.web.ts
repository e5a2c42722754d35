const FRAME_ID = 'print-frame';

/** expo-print ignores `html` on web, so the document is printed from an invisible frame. */
export function printHtml(html: string): void {
  // Mobile browsers read the frame after print() returns, so it stays until the next document.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position: absolute; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
