import {AppText, type AppTextProps} from './AppText';

interface FigureProps extends AppTextProps {
  value: string;
  unit: string;
}

/** A number with its unit in smaller type, read as one phrase. */
export function Figure({
  value,
  unit,
  variant = 'title',
  ...textProps
}: FigureProps) {
  return (
    <AppText variant={variant} {...textProps}>
      {value}
      <AppText variant="label" tone="secondary">{` ${unit}`}</AppText>
    </AppText>
  );
}
