import {STAFF_LOGINS} from '../../demo/staffLogins';
import {WALKER_LOGINS} from '../../demo/walkerLogins';

export function LoginsSection() {
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        Any other address makes a new account. A phone sends each day's steps to
        one account only, so switch to a new phone between logins.
      </p>
      <ul>
        {WALKER_LOGINS.map(({contact, description}) => (
          <li key={contact}>
            <b>{contact}</b> {description}
          </li>
        ))}
      </ul>
      <p>
        <a href="/admin/" target="_blank">
          <u>Back office</u>
        </a>
        , with a mailed code as the second step:
      </p>
      <ul>
        {STAFF_LOGINS.map(({email, password, role}) => (
          <li key={email}>
            <b>{email}</b> / {password} ({role})
          </li>
        ))}
      </ul>
    </section>
  );
}
