import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import RepeatCircle from 'iconsax-react-nativejs/dist/esm/RepeatCircle';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';

const TERMS = [
  {name: 'date', icon: Calendar, hue: 'violet'},
  {name: 'tickets', icon: Ticket, hue: 'orange'},
  {name: 'renewal', icon: RepeatCircle, hue: 'sky'},
] as const;

export function StandingDonationTerms() {
  const {t} = useTranslation();
  return (
    <Card className="gap-4">
      {TERMS.map(({name, ...iconProps}) => (
        <ListRow
          key={name}
          {...iconProps}
          title={t(`impact.standing.terms.${name}.title`)}
          subtitle={t(`impact.standing.terms.${name}.detail`, {
            points: POINTS_PER_TICKET,
          })}
        />
      ))}
    </Card>
  );
}
