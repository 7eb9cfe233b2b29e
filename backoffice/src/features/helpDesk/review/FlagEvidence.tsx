import type {
  ReviewEvidence,
  ReviewFlag,
} from '@michikusa/core/contract/staff/moderation';
import {IMPLAUSIBLE_DAILY_STEPS} from '@michikusa/core/rules/review';
import {useTranslate} from 'react-admin';
import {SecondaryText} from '../../../components/textParts';
import {useFormatters} from '../../../i18n/useFormatters';
import {WalkerLink} from '../walkerLabels';

function getMessageValues(
  evidence: ReviewEvidence,
  formatAmount: (amount: number) => string,
) {
  switch (evidence.kind) {
    case 'implausibleSteps':
      return {
        ...evidence,
        limit: formatAmount(IMPLAUSIBLE_DAILY_STEPS),
        maxSteps: formatAmount(evidence.maxSteps),
      };
    case 'impossibleTravel':
      return {
        ...evidence,
        distanceKm: (evidence.distanceM / 1000).toFixed(1),
        minutes: Math.floor(evidence.elapsedSeconds / 60),
        seconds: evidence.elapsedSeconds % 60,
      };
    case 'identicalHistory':
      return evidence;
  }
}

export function FlagEvidence({flag}: {flag: ReviewFlag}) {
  const translate = useTranslate();
  const {formatAmount} = useFormatters();
  const {evidence, relatedWalkerId, relatedNickname} = flag;
  return (
    <>
      <b>{translate(`values.reviewKind.${evidence.kind}`)}</b>
      <SecondaryText>
        {translate(
          `helpDesk.review.${evidence.kind}`,
          getMessageValues(evidence, formatAmount),
        )}
      </SecondaryText>
      {relatedWalkerId && (
        <SecondaryText>
          {translate('helpDesk.review.relatedWalker')}{' '}
          <WalkerLink id={relatedWalkerId} nickname={relatedNickname} />
        </SecondaryText>
      )}
    </>
  );
}
