import './SystemDialog.css';

import type { PropsWithChildren } from 'react';
import { createRoot } from 'react-dom/client';

import type { ConfirmOptions } from '@/device';

interface SystemDialogProps extends Omit<ConfirmOptions, 'message'> {
  role: 'alertdialog' | 'dialog';
  onConfirm: () => void;
  onCancel: () => void;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemDialog({
  role,
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<SystemDialogProps>) {
  return (
    <dialog
      ref={openModal}
      role={role}
      aria-label={title}
      className="system-dialog"
      onCancel={onCancel}
    >
      <form action={onConfirm}>
        <section>
          <h2>{title}</h2>
          {children}
        </section>
        <footer>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit" data-destructive={isDestructive}>
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>
  );
}

export function showConfirmDialog({ message, ...options }: ConfirmOptions): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    const closeDialog = (isConfirmed: boolean) => {
      root.unmount();
      container.remove();
      resolve(isConfirmed);
    };
    root.render(
      <SystemDialog
        {...options}
        role="alertdialog"
        onConfirm={() => closeDialog(true)}
        onCancel={() => closeDialog(false)}
      >
        {message}
      </SystemDialog>,
    );
  });
}
