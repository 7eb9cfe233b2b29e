import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {ClockSection} from './ClockSection';
import {LoginsSection} from './LoginsSection';
import {NotificationsSection} from './NotificationsSection';
import {OutboxSection} from './OutboxSection';
import {PhoneSection} from './PhoneSection';
import {PositionSection} from './PositionSection';
import {StepsSection} from './StepsSection';

// Matches the media query in page.css.
const SIDE_BY_SIDE_MIN_WIDTH = 860;

export function DevPanel() {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {!isWide && (
        <button
          className="toggle"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          DEV
        </button>
      )}
      {(isWide || isExpanded) && (
        <div className="panel">
          <OutboxSection />
          <StepsSection />
          <LoginsSection />
          <ClockSection />
          <PositionSection />
          <PhoneSection />
          <NotificationsSection />
        </div>
      )}
    </>
  );
}
