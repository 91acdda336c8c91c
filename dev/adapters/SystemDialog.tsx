import './systemDialog.css';

import { useEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

/** A phone's system font covers every script. The app's regular fonts together do the same. */
function getFontFamily(): string {
  const families = [...document.fonts].map((font) => font.family);
  return [...families.filter((family) => family.includes('400Regular')), 'sans-serif']
    .filter((family) => !family.includes('Italic'))
    .join();
}

/** Looks like an Android system dialog. */
export function SystemDialog(props: Props) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => {
    dialogRef.current?.showModal();
    dialogRef.current?.focus();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className="system-dialog"
      style={{ fontFamily: getFontFamily() }}
      aria-label={props.title}
      tabIndex={-1}
      onCancel={() => props.onCancel()}
    >
      <h2>{props.title}</h2>
      {props.children}
      <footer>
        {props.cancelLabel && <button onClick={() => props.onCancel()}>{props.cancelLabel}</button>}
        <button data-destructive={props.isDestructive} onClick={() => props.onConfirm()}>
          {props.confirmLabel}
        </button>
      </footer>
    </dialog>,
    document.body,
  );
}
