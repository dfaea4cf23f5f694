export type Accent = 'primary' | 'secondary' | 'success' | 'warning' | 'danger';

/** Tailwind generates only the class names that appear literally in the source. */
export const tintClassNames: Record<Accent, string> = {
  primary: 'bg-primaryTint',
  secondary: 'bg-secondaryTint',
  success: 'bg-successTint',
  warning: 'bg-warningTint',
  danger: 'bg-dangerTint',
};
