import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {TextCard} from '../../../components/cards/TextCard';
import {Sheet} from '../../../components/sheets/Sheet';
import {CityContactSection} from '../../settings/components/CityContactSection';

const TOPICS = ['noCode', 'newPhone', 'lostContact'] as const;

/** Answers and the city's contact details, for a walker who cannot sign in and so cannot reach Help. */
export function SignInHelp() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('signIn.help.title');
  return (
    <>
      <PillButton
        variant="text"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {TOPICS.map(topic => (
          <TextCard
            key={topic}
            title={t(`signIn.help.${topic}.question`)}
            body={t(`signIn.help.${topic}.answer`)}
          />
        ))}
        <CityContactSection />
      </Sheet>
    </>
  );
}
