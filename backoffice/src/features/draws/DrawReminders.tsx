import type {StaffRole} from '@michikusa/core/contract/route';
import {
  staffDrawRoutes,
  staffPrizeRoutes,
} from '@michikusa/core/contract/staff/draws';
import {useGetList, useTranslate} from 'react-admin';
import {useHasRole} from '../../auth/session';
import {LinkAlert} from '../../components/LinkAlert';

interface ReminderProps {
  resource: 'draws' | 'prizes';
  /** The status in which a record waits for `roles`. */
  status: string;
  roles: readonly StaffRole[];
}

function Reminder({resource, status, roles}: ReminderProps) {
  const translate = useTranslate();
  const {total} = useGetList(
    resource,
    {
      filter: {status},
      sort: {field: 'priority', order: 'ASC'},
      pagination: {page: 1, perPage: 1},
    },
    {enabled: useHasRole(roles)},
  );
  return total ? (
    <LinkAlert
      message={translate(`${resource}.due`, {smart_count: total})}
      linkLabel={`${resource}.openList`}
      path={`/${resource}`}
    />
  ) : null;
}

/** No job runs a draw or sends a prize, so the dashboard counts those that wait for staff. */
export function DrawReminders() {
  return (
    <>
      <Reminder
        resource="draws"
        status="closed"
        roles={staffDrawRoutes.run.access}
      />
      <Reminder
        resource="prizes"
        status="claimed"
        roles={staffPrizeRoutes.dispatch.access}
      />
    </>
  );
}
