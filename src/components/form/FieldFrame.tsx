import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {AppText} from '../AppText';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and a reserved error line below it, so that an error moves nothing. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & {children: ReactNode}) {
  useEffect(() => {
    // iOS has no live regions.
    if (error !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, {
        queue: true,
      });
    }
  }, [error]);

  return (
    <View className="gap-1.5">
      <AppText variant="strong">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
      {children}
      <View aria-live="polite" className="min-h-[21px]">
        {error !== undefined && (
          <AppText role="alert" variant="label" tone="red">
            {error}
          </AppText>
        )}
      </View>
    </View>
  );
}
