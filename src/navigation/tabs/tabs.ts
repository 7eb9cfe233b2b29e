import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import User from 'iconsax-react-nativejs/dist/esm/User';
import {GiveScreen} from '../../screens/give/GiveScreen';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {MeScreen} from '../../screens/me/MeScreen';
import {RankingScreen} from '../../screens/ranking/RankingScreen';
import {WalkScreen} from '../../screens/walk/WalkScreen';

export type TabParamList = {
  Home: undefined;
  Walk: {section?: 'courses' | 'virtual' | 'events'} | undefined;
  Give: undefined;
  Ranking: undefined;
  Me: undefined;
};

export const TABS = [
  {name: 'Home', path: '', icon: Home2, component: HomeScreen},
  {name: 'Walk', path: 'walk', icon: Routing, component: WalkScreen},
  {name: 'Give', path: 'give', icon: Heart, component: GiveScreen},
  {name: 'Ranking', path: 'ranking', icon: Cup, component: RankingScreen},
  {name: 'Me', path: 'me', icon: User, component: MeScreen},
] as const;
