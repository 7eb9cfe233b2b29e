import type {Hue} from '@michikusa/core/brand/palette';
import type {LedgerKind} from '@michikusa/core/contract/points';
import type {Icon} from 'iconsax-react-nativejs';
import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import Star1 from 'iconsax-react-nativejs/dist/esm/Star1';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';

export const LEDGER_KIND_STYLES: Record<LedgerKind, {icon: Icon; hue: Hue}> = {
  steps: {icon: Activity, hue: 'lime'},
  realCourse: {icon: Routing, hue: 'green'},
  virtualCourse: {icon: Map1, hue: 'sky'},
  stamp: {icon: Location, hue: 'orange'},
  event: {icon: Calendar, hue: 'yellow'},
  share: {icon: Share, hue: 'violet'},
  survey: {icon: ClipboardText, hue: 'sky'},
  welcome: {icon: Star1, hue: 'yellow'},
  adjustment: {icon: Edit2, hue: 'sky'},
  donation: {icon: Heart, hue: 'violet'},
  expiry: {icon: Timer1, hue: 'orange'},
};
