import axios from 'axios';
import {useEffect, useState} from 'react';
import type {OutboxMessage} from '../../server/outbox';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

export function OutboxSection() {
  const [messages, setMessages] = useState<OutboxMessage[]>([]);

  useEffect(() => {
    const loadMessages = () =>
      axios.get('/dev/outbox').then(
        ({data}) => setMessages(data),
        () => undefined,
      );
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Sent mail and SMS</h2>
      {messages.length === 0 && <p>Nothing yet. One-time codes appear here.</p>}
      <ul>
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({to, text}, index) => (
          <li key={index}>
            <b>{to}</b>
            <p>{text}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}
