import { useRef } from 'react';

export function Notice({
  text,
  variant = 'info',
}: {
  text: string;
  variant?: 'info' | 'warning' | 'danger';
}) {
  return (
    <p role={variant === 'info' ? 'status' : 'alert'} className={`notice ${variant}`}>
      {text}
    </p>
  );
}

export function Dot({ color }: { color: string }) {
  return <span className="dot" style={{ background: color }} />;
}

interface FileButtonProps {
  label: string;
  className?: string;
  onPick: (file: File | undefined) => void;
}

export function FileButton({ label, className, onPick }: FileButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <button className={className} onClick={() => input.current?.click()}>
        {label}
      </button>
      <input
        ref={input}
        type="file"
        hidden
        onChange={({ target }) => {
          onPick(target.files?.[0]);
          // Otherwise picking the same file again would not count as a change.
          target.value = '';
        }}
      />
    </>
  );
}
