import { useId, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';

import { t } from '../browser/locale';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A modal form. Enter submits it and Escape cancels it. */
export function FormDialog({ title, submitLabel, onSubmit, onCancel, children }: FormDialogProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Closing it before it is removed gives the focus back to the button that opened it.
    return () => element?.close();
  }, []);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onKeyDown={(event) => event.key === 'Escape' && consumeEvent(event, onCancel)}
      onCancel={(event) => consumeEvent(event, onCancel)}
      onDrop={consumeEvent}
    >
      <form onSubmit={(event) => consumeEvent(event, onSubmit)}>
        <h2 id={titleId}>{title}</h2>
        {children}
        <div className="row end">
          <button type="button" onClick={onCancel}>
            {t('common.cancel')}
          </button>
          <button className="primary">{submitLabel}</button>
        </div>
      </form>
    </dialog>
  );
}

/** Keeps the event from the browser and from the page behind the dialog. */
function consumeEvent(event: SyntheticEvent, action?: () => void): void {
  event.preventDefault();
  event.stopPropagation();
  action?.();
}
