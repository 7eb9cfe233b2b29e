import type {DrawResult} from '@michikusa/core/contract/draws';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import TruckFast from 'iconsax-react-nativejs/dist/esm/TruckFast';
import {useTranslation} from 'react-i18next';
import {StateMessage} from '../../../components/feedback/StateMessage';
import {ResultHeadline} from '../../give/components/ResultHeadline';
import {getDrawOutcome, isWinningOutcome} from '../drawOutcome';

const OUTCOME_ICONS = {
  won: Cup,
  wonAsAlternate: Cup,
  claimed: Gift,
  dispatched: TruckFast,
  forfeited: Timer1,
  lost: Heart,
  excluded: InfoCircle,
};

export function OutcomeHeadline({result}: {result: DrawResult}) {
  const {t} = useTranslation();
  const outcome = getDrawOutcome(result);
  const headline = {
    icon: OUTCOME_ICONS[outcome],
    title: t(`draws.${outcome}.title`),
    message: t(`draws.${outcome}.message`, {title: result.title}),
  };
  return isWinningOutcome(outcome) ? (
    <ResultHeadline key={outcome} {...headline} />
  ) : (
    <StateMessage hue="violet" {...headline} />
  );
}
