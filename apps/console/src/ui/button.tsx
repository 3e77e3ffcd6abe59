import type { LucideIcon } from 'lucide-react';
import { use, useRef, type ComponentProps, type ReactNode } from 'react';
import { Locked } from './locked.ts';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  look?: 'primary' | 'outline' | 'quiet' | 'danger' | 'destructive';
  icon?: LucideIcon;
  /** Ignores presses but, unlike `disabled`, keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  look = 'outline',
  icon: Icon,
  busy,
  children,
  onClick,
  ...rest
}: ButtonProps): ReactNode {
  const ignores = use(Locked) || busy;
  return (
    <button
      type="button"
      className={`button ${look}`}
      aria-disabled={ignores}
      onClick={ignores ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {Icon && <Icon />}
      {children}
    </button>
  );
}

interface FileButtonProps extends Omit<ButtonProps, 'onClick'> {
  accept: string;
  onFile: (file: File) => void;
}

export function FileButton({ accept, onFile, ...button }: FileButtonProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...button} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        accept={accept}
        hidden
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onFile(file);
          // Choosing the same file again, once corrected, must count as a change.
          target.value = '';
        }}
      />
    </>
  );
}
