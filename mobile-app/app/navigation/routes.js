// Every screen, with its URL. A tab's or drawer link's label is the translation `routes.<name>`.
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import LayoutList from 'lucide-react-native/icons/layout-list';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Printer from 'lucide-react-native/icons/printer';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { AccountScreen } from '../../features/account';
import { BackupScreen, PrintWeekScreen, SpreadsheetScreen } from '../../features/backup';
import { CalendarScreen } from '../../features/calendar';
import { ExcuseEditorScreen, ExcusesScreen } from '../../features/excuses';
import { GiftEditorScreen, GiftsScreen } from '../../features/gifts';
import { AdjustPointsScreen, LedgerScreen } from '../../features/ledger';
import { MemberEditorScreen, MembersScreen } from '../../features/members';
import { MilestonesScreen } from '../../features/milestones';
import { ParentLockScreen } from '../../features/parentLock';
import { EditPlanScreen, NewPlanScreen, PlanDetailScreen } from '../../features/plans';
import { PlusScreen } from '../../features/plus';
import { RemindersScreen } from '../../features/reminders';
import {
  ColorsScreen,
  CustomColorScreen,
  PrivacyScreen,
  SettingsScreen,
  TabOrderScreen,
} from '../../features/settings';
import {
  SpecialPlanDetailScreen,
  SpecialPlanEditorScreen,
  SpecialPlansScreen,
} from '../../features/specialPlans';
import { StatisticsScreen } from '../../features/statistics';
import { EditTagScreen, NewTagScreen, TagsScreen } from '../../features/tags';
import {
  ApplyTemplateScreen,
  TemplateEditorScreen,
  TemplatesScreen,
} from '../../features/templates';
import { TodayScreen } from '../../features/today';
import { WeekScreen } from '../../features/week';
import { WidgetsScreen } from '../../features/widgets';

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
  Gifts: { path: 'gifts', screen: GiftsScreen, icon: Gift, ...FOR_EVERYONE },
  Statistics: { path: 'statistics', screen: StatisticsScreen, icon: ChartColumn, ...FOR_EVERYONE },
};

/** @type {Record<string, Route>} In the drawer's order. */
export const DRAWER_ROUTES = {
  Today: { path: 'today', screen: TodayScreen, icon: House, group: 'family', ...FOR_EVERYONE },
  SpecialPlans: {
    path: 'special-plans',
    screen: SpecialPlansScreen,
    icon: Target,
    group: 'family',
    ...FOR_EVERYONE,
  },
  Ledger: {
    path: 'ledger',
    screen: LedgerScreen,
    icon: ScrollText,
    group: 'family',
    ...FOR_EVERYONE,
  },
  Milestones: {
    path: 'milestones',
    screen: MilestonesScreen,
    icon: Award,
    group: 'family',
    ...FOR_EVERYONE,
  },
  Members: { path: 'members', screen: MembersScreen, icon: Users, group: 'manage' },
  Templates: { path: 'templates', screen: TemplatesScreen, icon: LayoutTemplate, group: 'manage' },
  Tags: { path: 'tags', screen: TagsScreen, icon: Tags, group: 'manage' },
  Excuses: {
    path: 'excuses',
    screen: ExcusesScreen,
    icon: CalendarOff,
    group: 'manage',
    needsMember: true,
  },
  PrintWeek: {
    path: 'print',
    screen: PrintWeekScreen,
    icon: Printer,
    group: 'manage',
    needsMember: true,
  },
  Settings: { path: 'settings', screen: SettingsScreen, icon: Settings, group: 'manage' },
};

/** @type {Record<string, Route>} In alphabetical order. */
export const STACK_ROUTES = {
  Account: { path: 'settings/account', screen: AccountScreen },
  AdjustPoints: { path: 'ledger/adjust', screen: AdjustPointsScreen, needsMember: true },
  ApplyTemplate: {
    path: 'templates/:templateId/apply',
    screen: ApplyTemplateScreen,
    needsMember: true,
  },
  Backup: { path: 'settings/backup', screen: BackupScreen },
  Colors: { path: 'settings/colors', screen: ColorsScreen },
  CustomColor: { path: 'settings/colors/custom', screen: CustomColorScreen },
  EditGift: { path: 'gifts/:giftId', screen: GiftEditorScreen, needsMember: true },
  EditMember: { path: 'members/:memberId', screen: MemberEditorScreen },
  EditPlan: { path: 'plans/:memberId/:homeMonth/:id/edit', screen: EditPlanScreen },
  EditSpecialPlan: {
    path: 'special-plans/:specialPlanId/edit',
    screen: SpecialPlanEditorScreen,
    needsMember: true,
  },
  EditTag: { path: 'tags/:tagId', screen: EditTagScreen },
  EditTemplate: { path: 'templates/:templateId', screen: TemplateEditorScreen },
  NewExcuse: { path: 'excuses/new', screen: ExcuseEditorScreen, needsMember: true },
  NewGift: { path: 'gifts/new', screen: GiftEditorScreen, needsMember: true },
  NewMember: { path: 'members/new', screen: MemberEditorScreen },
  NewPlan: { path: 'plans/new', screen: NewPlanScreen, needsMember: true },
  NewSpecialPlan: { path: 'special-plans/new', screen: SpecialPlanEditorScreen, needsMember: true },
  NewTag: { path: 'tags/new', screen: NewTagScreen },
  NewTemplate: { path: 'templates/new', screen: TemplateEditorScreen },
  ParentLock: { path: 'settings/lock', screen: ParentLockScreen },
  PlanDetail: {
    path: 'plans/:memberId/:homeMonth/:id',
    screen: PlanDetailScreen,
    isOpenToChildren: true,
  },
  Plus: { path: 'plus', screen: PlusScreen },
  Privacy: { path: 'settings/privacy', screen: PrivacyScreen },
  Reminders: { path: 'settings/reminders', screen: RemindersScreen },
  SpecialPlanDetail: {
    path: 'special-plans/:specialPlanId',
    screen: SpecialPlanDetailScreen,
    ...FOR_EVERYONE,
  },
  Spreadsheet: { path: 'settings/backup/spreadsheet', screen: SpreadsheetScreen },
  TabOrder: { path: 'settings/tabs', screen: TabOrderScreen },
  Widgets: { path: 'settings/widgets', screen: WidgetsScreen },
};
