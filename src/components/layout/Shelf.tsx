import {ScrollView} from 'react-native';
import {Deferred} from './Deferred';
import {Section, type SectionProps} from './Section';

/** A titled row of fixed-width cards that scrolls sideways, out to the screen's edges. */
export function Shelf({children, ...sectionProps}: SectionProps) {
  return (
    <Deferred>
      <Section {...sectionProps}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-5 -my-3"
          contentContainerClassName="gap-3 px-5 py-3"
        >
          {children}
        </ScrollView>
      </Section>
    </Deferred>
  );
}
