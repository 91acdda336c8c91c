/** @jsxImportSource react */
import { useState, type ReactNode } from 'react';

/** A row that copies `value` to the clipboard, for pasting into the app. */
export function CopyRow({ value, children }: { value: string; children: ReactNode }) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue() {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
  }

  return (
    <button type="button" className="row" onClick={copyValue} onBlur={() => setIsCopied(false)}>
      <span className="row-text">{children}</span>
      <span className="row-action">{isCopied ? 'Copied' : 'Copy'}</span>
    </button>
  );
}
