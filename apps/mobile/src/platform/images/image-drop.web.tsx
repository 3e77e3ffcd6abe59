import { useState, type ReactNode } from 'react';
import type { DropZoneProps, ImagesListener } from './image-drop';
import { toChosen } from './image-picker.web';

const holdsFiles = (data: DataTransfer | null): boolean => data?.types.includes('Files') ?? false;

export function DropZone({ onImages, children }: DropZoneProps): ReactNode {
  const [hovering, setHovering] = useState(false);
  return (
    <div
      onDragOver={(event) => setHovering(holdsFiles(event.dataTransfer))}
      onDragLeave={() => setHovering(false)}
      onDrop={(event) => {
        event.preventDefault();
        setHovering(false);
        onImages(toChosen(event.dataTransfer.files));
      }}
    >
      {children(hovering)}
    </div>
  );
}

export function onStrayImages(listener: ImagesListener): () => void {
  function take(event: Event, data: DataTransfer | null): void {
    if (event.defaultPrevented || !holdsFiles(data)) return;
    event.preventDefault();
    listener(toChosen(data?.files));
  }

  function paste(event: ClipboardEvent): void {
    // Word processors copy a picture of the text along with it, and a field wants the text.
    const typing = event.target instanceof HTMLTextAreaElement;
    if (!typing || !event.clipboardData?.getData('text/plain')) take(event, event.clipboardData);
  }

  // Without this, the browser would leave the app to show the dropped file.
  function allowDrop(event: DragEvent): void {
    if (holdsFiles(event.dataTransfer)) event.preventDefault();
  }

  const stop = new AbortController();
  const { signal } = stop;
  window.addEventListener('paste', paste, { signal });
  window.addEventListener('dragover', allowDrop, { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  return () => stop.abort();
}
