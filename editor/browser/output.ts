export function downloadJson(name: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
}

/** Opens the print dialog for a whole HTML page, without leaving this one. */
export function printHtml(html: string): void {
  document.querySelector('.print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.className = 'print-frame';
  frame.srcdoc = html;
  frame.onload = () => {
    // Chromium names the PDF after the outer page's title.
    const ownTitle = document.title;
    document.title = frame.contentDocument?.title ?? ownTitle;
    frame.contentWindow?.addEventListener('afterprint', () => (document.title = ownTitle));
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
