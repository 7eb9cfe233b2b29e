import type {WalkerDetail} from '@michikusa/core/contract/staff/helpDesk';
import {formatContact} from '@michikusa/core/rules/formatContact';
import {Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Columns} from '../../../components/Columns';
import {SectionCard} from '../../../components/SectionCard';
import {LabelledValue} from '../../../components/textParts';
import {useFormatters} from '../../../i18n/useFormatters';
import {ResetNameButton} from '../names/ResetNameButton';
import {RequestRecoveryButton} from '../recovery/RequestRecoveryButton';
import {WalkerStatus} from '../walkerLabels';
import {RankingExclusionButton, SuspensionButton} from './restrictionButtons';

export function AccountCard({walker}: {walker: WalkerDetail}) {
  const translate = useTranslate();
  const {formatDate} = useFormatters();
  const {id, nickname, affiliation} = walker;
  return (
    <SectionCard
      title="helpDesk.account.title"
      actions={<WalkerStatus walker={walker} />}
    >
      <Columns minColumnWidth={260}>
        <LabelledValue label="helpDesk.account.contact">
          {formatContact(walker.contact)}
        </LabelledValue>
        <LabelledValue label="helpDesk.account.phone">
          {translate(
            walker.isSignedIn
              ? 'helpDesk.account.signedIn'
              : 'helpDesk.account.signedOut',
          )}
        </LabelledValue>
        <LabelledValue label="helpDesk.account.createdAt">
          {formatDate(walker.createdAt)}
        </LabelledValue>
        <LabelledValue label="helpDesk.account.birthYear">
          {walker.birthYear}
        </LabelledValue>
        <LabelledValue label="helpDesk.account.area">
          {walker.areaName}
        </LabelledValue>
        <LabelledValue label="helpDesk.account.affiliation">
          {affiliation && translate(`helpDesk.affiliations.${affiliation}`)}
        </LabelledValue>
      </Columns>
      <Stack direction="row" flexWrap="wrap" gap={1} mt={3}>
        {nickname !== null && (
          <>
            <RequestRecoveryButton walkerId={id} />
            <ResetNameButton target={{subject: 'walker', id, name: nickname}} />
            <RankingExclusionButton walker={walker} />
          </>
        )}
        <SuspensionButton walker={walker} />
      </Stack>
    </SectionCard>
  );
}
