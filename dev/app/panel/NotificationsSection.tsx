import {toJapanDate} from '@michikusa/core/rules/calendar';
import {useStore} from 'zustand';
import {phoneStore} from '../phoneState';
import {openNotification} from '../standIns/notifier';

const VISIBLE_ITEM_COUNT = 5;

export function NotificationsSection() {
  const {notifications, scheduledNotifications, systemRequests} =
    useStore(phoneStore);
  const rows = [
    ...notifications
      .slice(0, VISIBLE_ITEM_COUNT)
      .map(item => ({...item, status: 'Shown'})),
    ...scheduledNotifications.map(item => ({
      ...item,
      status: `Scheduled for ${toJapanDate(new Date(item.deliverAt))}`,
    })),
  ];
  return (
    <section>
      <h2>Notifications and system requests</h2>
      <ul>
        {rows.map(({status, title, body, linkPath}, index) => (
          <li key={index}>
            {status}: <b>{title}</b>
            <p>{body}</p>
            {linkPath && (
              <button onClick={() => openNotification(linkPath)}>Tap</button>
            )}
          </li>
        ))}
        {systemRequests
          .slice(0, VISIBLE_ITEM_COUNT)
          .map((description, index) => (
            <li key={index}>{description}</li>
          ))}
      </ul>
    </section>
  );
}
