import { FileGoneError } from './errors';
import type { PdfFolder } from './types';

/** A page cannot write a PDF. It keeps the document itself, and the browser's print dialog makes the PDF. */
export function openPdfFolder(folderName: string): PdfFolder {
  const open = () => caches.open(folderName);
  const address = (name: string) => `/${encodeURIComponent(name)}`;
  return {
    async save(name, { html }) {
      const file = new Blob([html], { type: 'text/html' });
      await (await open()).put(address(name), new Response(file));
      return file.size;
    },
    async share(name) {
      const file = await (await open()).match(address(name));
      if (!file) throw new FileGoneError(name);
      await print(await file.text());
    },
    async delete(name) {
      await (await open()).delete(address(name));
    },
    async names() {
      const files = await (await open()).keys();
      return files.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    },
  };
}

/** It stays until the next print, since some browsers return from `print()` while their dialog is open. */
let frame: HTMLIFrameElement | undefined;

async function print(html: string): Promise<void> {
  const next = document.createElement('iframe');
  next.srcdoc = html;
  next.sandbox.add('allow-same-origin', 'allow-modals');
  next.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame?.remove();
  frame = next;
  await new Promise((loaded) => {
    next.addEventListener('load', loaded);
    document.body.append(next);
  });
  next.contentWindow?.print();
}
