import More from 'iconsax-react-nativejs/dist/esm/More';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {TINT_CLASSES} from '../../../constants/theme';
import {RankBadge} from './RankBadge';

const ROW_CLASS =
  '-mb-2 flex-row items-center gap-3 rounded-2xl border px-3 py-2';
const OWN_ROW_CLASS = `border-lime-500 ${TINT_CLASSES.lime}`;
const OTHER_ROW_CLASS =
  'border-surface bg-surface/70 dark:border-subtle-dark dark:bg-surface-dark/70';

interface RankRowProps {
  entry: {name: string | null; rank: number | null; isOwn: boolean};
  stepsText: string;
  /** Short facts shown under the name. Falsy ones are left out. */
  notes: (string | false | undefined)[];
  /** Puts the steps under the name, even where the two would fit side by side. */
  isStacked?: boolean;
  onPress?: () => void;
}

export function RankRow({
  entry,
  stepsText,
  notes,
  isStacked = false,
  onPress,
}: RankRowProps) {
  const {t} = useTranslation();
  const {rank, isOwn} = entry;
  const name = entry.name ?? t('ranking.unnamed');
  const note = notes.filter(Boolean).join(' / ');
  const label = [rank && t('ranking.rank', {rank}), name, stepsText, note]
    .filter(Boolean)
    .join(' ');
  const className = `${ROW_CLASS} ${isOwn ? OWN_ROW_CLASS : OTHER_ROW_CLASS}`;

  const content = (
    <>
      <RankBadge rank={rank} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText
          variant="strong"
          tone={entry.name === null ? 'secondary' : 'primary'}
          className={isStacked ? 'w-full' : 'max-w-full'}
        >
          {name}
        </AppText>
        <AppText className="max-w-full">{stepsText}</AppText>
        {note !== '' && (
          <AppText variant="caption" tone="secondary" className="w-full">
            {note}
          </AppText>
        )}
      </View>
      {onPress ? (
        <AppIcon icon={More} tone="secondary" size={20} />
      ) : (
        <View className="w-5" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('ranking.report.hint')}
      onPress={onPress}
      className={`active:opacity-60 ${className}`}
    >
      {content}
    </Pressable>
  );
}
