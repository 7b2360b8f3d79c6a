interface IconProps {
  /** A path from `@mdi/js`. */
  path: string;
  size?: number;
}

/** A decorative icon in the current text colour; the enclosing control carries the label. */
export function Icon({ path, size = 20 }: IconProps) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={{ flex: 'none' }} aria-hidden>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
