import { toInstant } from '@plumjar/core';
import { AppRegistry, NativeModules } from 'react-native';
import appConfig from '../../app.json';
import {
  WIDGET_STATE_CASES,
  createWidgetFamily,
  publishWidgets,
} from '../../testing/publishWidgets';
import { registerWidgetTask } from './registerWidgetTask';

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;

const getDrawnTrees = () => drawWidgetById.mock.lastCall[0];

/** Runs the headless task as Android does, and returns the light and dark trees that it drew. */
async function runWidgetTask(widgetName, { date = '2027-01-11', height = 180 } = {}) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask();
  const [, getTask] = registerTask.mock.lastCall;
  jest.setSystemTime(toInstant(date, '00:10'));
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, height });
  return getDrawnTrees();
}

const listTexts = ({ props, children }) =>
  [props.text, ...children.flatMap(listTexts)].filter(Boolean);

const renderTexts = async (widgetName, options) =>
  listTexts((await runWidgetTask(widgetName, options)).light);

beforeEach(() => jest.clearAllMocks());

test('publishing redraws a widget that is on the home screen', async () => {
  jest.setSystemTime(toInstant('2027-01-11'));
  getWidgetInfo.mockResolvedValueOnce([{ widgetName: 'PlansWidget', widgetId: 7, height: 180 }]);
  await publishWidgets(createWidgetFamily());
  expect(drawWidgetById).toHaveBeenCalledWith(expect.anything(), 'PlansWidget', 7);
  expect(listTexts(getDrawnTrees().light)).toContain('Reading');
});

describe('with one plan done and one left', () => {
  beforeEach(() => publishWidgets(createWidgetFamily()));

  test('every configured widget is updated', () => {
    const { plugins } = appConfig.expo;
    const [, { widgets }] = plugins.find(([name]) => name === 'react-native-android-widget');
    expect(getWidgetInfo.mock.calls.flat()).toEqual(widgets.map(({ name }) => name));
  });

  test('the plans widget lists the open plan first', async () => {
    expect((await renderTexts('PlansWidget')).join(' | ')).toBe(
      '🦊 Lee | 1/2 today | ★ 5 | ○ | Reading | 19:15 | +2 | ✓ | Piano | 16:00 | +5',
    );
  });

  test('a short widget omits the rows that do not fit', async () => {
    expect((await renderTexts('PlansWidget', { height: 100 })).at(-3)).toBe('Reading');
  });

  test('the balance widget shows the points', async () => {
    expect(await renderTexts('BalanceWidget')).toEqual(['🦊 Lee', '5', 'points', '1/2 today']);
  });

  test('the first update after midnight shows the next day', async () => {
    expect(await renderTexts('PlansWidget', { date: '2027-01-12' })).toContain('Swimming');
  });

  test('after the last stored day, the widget asks to open the app', async () => {
    const texts = await renderTexts('PlansWidget', { date: '2027-03-01' });
    expect(texts).toEqual(['Plumjar', 'Open Plumjar to see today’s plans']);
  });

  test('each appearance has its own background', async () => {
    const { light, dark } = await runWidgetTask('PlansWidget');
    expect(light.props.backgroundColor).toBe('#FFFFFF');
    expect(dark.props.backgroundColor).toBe('#1A1A2E');
  });

  test('a tap opens the week board', async () => {
    expect((await runWidgetTask('PlansWidget')).light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'plumjar://week' },
    });
  });
});

test.each(WIDGET_STATE_CASES)('both widgets show the $state state', async (stateCase) => {
  await publishWidgets(stateCase.family);
  expect(await renderTexts('PlansWidget')).toEqual(stateCase.plansTexts);
  expect(await renderTexts('BalanceWidget')).toEqual(stateCase.balanceTexts);
});
