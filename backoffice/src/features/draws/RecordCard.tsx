import {drawRoutes} from '@michikusa/core/contract/draws';
import type {DrawDetail} from '@michikusa/core/contract/staff/draws';
import {DownloadButton} from '../../components/DownloadButton';
import {SectionCard} from '../../components/SectionCard';
import {ValueList} from './ValueList';

export function RecordCard({draw}: {draw: DrawDetail}) {
  const {id, seedHash, summary} = draw;
  return (
    <SectionCard
      title="draws.record"
      description={summary ? 'draws.recordPublished' : 'draws.recordPending'}
      actions={
        summary && (
          <DownloadButton
            route={drawRoutes.downloadRecord}
            params={{id}}
            label="draws.downloadRecord"
          />
        )
      }
    >
      <ValueList
        values={{
          'draws.seedHash': seedHash,
          ...(summary && {
            'draws.seed': summary.seed,
            'auditDetails.entriesHash': summary.entriesHash,
            'draws.recordUrl': summary.recordUrl,
          }),
        }}
      />
    </SectionCard>
  );
}
