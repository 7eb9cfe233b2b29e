import type {Hue} from '@michikusa/core/brand/palette';
import type {Icon} from 'iconsax-react-nativejs';
import {IconDisc} from '../IconDisc';
import {ConfettiBurst} from './ConfettiBurst';

/** An icon in a burst of confetti, for a result worth celebrating. */
export function CelebrationBadge({icon, hue}: {icon: Icon; hue: Hue}) {
  return (
    <ConfettiBurst size={160}>
      <IconDisc icon={icon} hue={hue} size={96} />
    </ConfettiBurst>
  );
}
