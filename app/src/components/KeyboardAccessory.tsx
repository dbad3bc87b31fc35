import {
  createContext,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
} from 'react';

export const SetKeyboardAccessory = createContext<Dispatch<
  SetStateAction<ReactElement | null>
> | null>(null);

/** While mounted, shows its child directly above the keyboard of the enclosing `Screen`. */
export function KeyboardAccessory({ children }: { children: ReactElement }) {
  const setAccessory = use(SetKeyboardAccessory);
  useEffect(() => {
    setAccessory?.(children);
    // The next field may gain focus before this one loses it.
    return () => setAccessory?.(current => (current === children ? null : current));
  }, [children, setAccessory]);
  return null;
}
