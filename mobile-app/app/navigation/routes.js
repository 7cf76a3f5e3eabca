// Every screen, with its URL. A tab's or drawer link's label is the translation `routes.<name>`.
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import { CalendarScreen } from '../../features/calendar';
import { ExcuseEditorScreen, ExcusesScreen } from '../../features/excuses';
import { MemberEditorScreen, MembersScreen } from '../../features/members';
import { MilestonesScreen } from '../../features/milestones';
import { ParentLockScreen } from '../../features/parentLock';
import { EditPlanScreen, NewPlanScreen, PlanDetailScreen } from '../../features/plans';
import { PlusScreen } from '../../features/plus';
import {
  ColorsScreen,
  CustomColorScreen,
  PrivacyScreen,
  SettingsScreen,
  TabOrderScreen,
} from '../../features/settings';
import { StatisticsScreen } from '../../features/statistics';
import { EditTagScreen, NewTagScreen, TagsScreen } from '../../features/tags';
import { TodayScreen } from '../../features/today';
import { WeekScreen } from '../../features/week';

/**
 * @typedef {object} Route
 * @property {string} path
 * @property {React.ElementType} screen
 * @property {React.ElementType} [icon]
 * @property {boolean} [needsMember] Shows first run instead while the family has no member.
 * @property {boolean} [isOpenToChildren] Any other route asks for the PIN while the app is locked.
 * @property {'family' | 'manage'} [group] The drawer's section.
 */

const FOR_EVERYONE = { needsMember: true, isOpenToChildren: true };

/** @type {Record<string, Route>} */
export const TAB_ROUTES = {
  Week: { path: 'week', screen: WeekScreen, icon: LayoutList, ...FOR_EVERYONE },
  Calendar: { path: 'calendar', screen: CalendarScreen, icon: CalendarDays, ...FOR_EVERYONE },
  Statistics: { path: 'statistics', screen: StatisticsScreen, icon: ChartColumn, ...FOR_EVERYONE },
};

/** @type {Record<string, Route>} In the drawer's order. */
export const DRAWER_ROUTES = {
  Today: { path: 'today', screen: TodayScreen, icon: House, group: 'family', ...FOR_EVERYONE },
  Milestones: {
    path: 'milestones',
    screen: MilestonesScreen,
    icon: Award,
    group: 'family',
    ...FOR_EVERYONE,
  },
  Members: { path: 'members', screen: MembersScreen, icon: Users, group: 'manage' },
  Tags: { path: 'tags', screen: TagsScreen, icon: Tags, group: 'manage' },
  Excuses: {
    path: 'excuses',
    screen: ExcusesScreen,
    icon: CalendarOff,
    group: 'manage',
    needsMember: true,
  },
  Settings: { path: 'settings', screen: SettingsScreen, icon: Settings, group: 'manage' },
};

/** @type {Record<string, Route>} In alphabetical order. */
export const STACK_ROUTES = {
  Colors: { path: 'settings/colors', screen: ColorsScreen },
  CustomColor: { path: 'settings/colors/custom', screen: CustomColorScreen },
  EditMember: { path: 'members/:memberId', screen: MemberEditorScreen },
  EditPlan: { path: 'plans/:memberId/:homeMonth/:id/edit', screen: EditPlanScreen },
  EditTag: { path: 'tags/:tagId', screen: EditTagScreen },
  NewExcuse: { path: 'excuses/new', screen: ExcuseEditorScreen, needsMember: true },
  NewMember: { path: 'members/new', screen: MemberEditorScreen },
  NewPlan: { path: 'plans/new', screen: NewPlanScreen, needsMember: true },
  NewTag: { path: 'tags/new', screen: NewTagScreen },
  ParentLock: { path: 'settings/lock', screen: ParentLockScreen },
  PlanDetail: {
    path: 'plans/:memberId/:homeMonth/:id',
    screen: PlanDetailScreen,
    isOpenToChildren: true,
  },
  Plus: { path: 'plus', screen: PlusScreen },
  Privacy: { path: 'settings/privacy', screen: PrivacyScreen },
  TabOrder: { path: 'settings/tabs', screen: TabOrderScreen },
};
