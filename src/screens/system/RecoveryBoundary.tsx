import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import {Component, type ReactNode} from 'react';
import {PillButton} from '../../components/buttons/PillButton';
import {i18n} from '../../utils/i18n';
import {BlockingScreen} from './BlockingScreen';

export class RecoveryBoundary extends Component<
  {children: ReactNode},
  {hasFailed: boolean}
> {
  override state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <BlockingScreen
        icon={Danger}
        hue="orange"
        title={i18n.t('common.recovery.title')}
        message={i18n.t('common.recovery.message')}
      >
        <PillButton
          label={i18n.t('common.recovery.action')}
          onPress={() => this.setState({hasFailed: false})}
        />
      </BlockingScreen>
    );
  }
}
