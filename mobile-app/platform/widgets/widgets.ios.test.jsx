import { runInNewContext } from 'node:vm';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { toInstant } from '@plumjar/core';
import { render } from '@testing-library/react-native';
import { createWidget } from 'expo-widgets';
import { jsx, jsxs } from 'react/jsx-runtime';
import appConfig from '../../app.json';
import {
  WIDGET_STATE_CASES,
  createWidgetFamily,
  publishWidgets,
} from '../../testing/publishWidgets';

// The globals of the widget extension, as expo-widgets/bundle/index.ts defines them.
const EXTENSION_GLOBALS = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };
const ENVIRONMENT = {
  colorScheme: 'light',
  widgetFamily: 'systemMedium',
  widgetContentMargins: {},
};

function getPublishedWidget(name) {
  const callIndex = createWidget.mock.calls.findIndex(([widgetName]) => widgetName === name);
  const [, layoutSource] = createWidget.mock.calls[callIndex];
  const [entries] = createWidget.mock.results[callIndex].value.updateTimeline.mock.lastCall;
  return { renderLayout: runInNewContext(`(${layoutSource})`, EXTENSION_GLOBALS), entries };
}

function renderWidget(name, { time = toInstant('2027-01-11'), ...environment } = {}) {
  const { renderLayout, entries } = getPublishedWidget(name);
  const { props } = entries.findLast(({ date }) => date <= time);
  return render(renderLayout(props, { ...ENVIRONMENT, ...environment })).toJSON();
}

const listTexts = ({ props, children }) =>
  [props.text, ...(children ?? []).flatMap(listTexts)].filter(Boolean);

const listModifierTypes = (tree) => tree.props.modifiers.map(({ $type }) => $type);

beforeEach(() => createWidget.mockClear());

describe('with one plan done and one left', () => {
  beforeEach(() => publishWidgets(createWidgetFamily()));

  test('every configured widget is published', () => {
    const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');
    expect(createWidget.mock.calls.map(([name]) => name)).toEqual(widgets.map(({ name }) => name));
  });

  test('the plans widget lists the open plan first', () => {
    expect(listTexts(renderWidget('PlansWidget')).join(' | ')).toBe(
      '🦊 Lee | 1/2 today | ★ 5 | Reading | 19:15 | +2 | Piano | 16:00 | +5',
    );
  });

  test('the balance widget shows the points', () => {
    expect(listTexts(renderWidget('BalanceWidget'))).toEqual([
      '🦊 Lee',
      '5',
      'points',
      '1/2 today',
    ]);
  });

  test('the next day starts at local midnight', () => {
    const tree = renderWidget('PlansWidget', { time: toInstant('2027-01-12', '00:00') });
    expect(listTexts(tree)).toEqual(['🦊 Lee', '0/1 today', '★ 5', 'Swimming', '+5']);
  });

  test('the dark appearance has the dark background', () => {
    const [background] = renderWidget('PlansWidget', { colorScheme: 'dark' }).props.modifiers;
    expect(background).toEqual(modifiers.containerBackground('#1A1A2E', 'widget'));
  });

  test('iOS 16 gets its own padding and background', () => {
    const tree = renderWidget('BalanceWidget', { widgetContentMargins: undefined });
    expect(listModifierTypes(tree).slice(-2)).toEqual(['padding', 'background']);
  });

  test('a tap opens the week board', () => {
    const tree = renderWidget('PlansWidget');
    expect(tree.props.modifiers).toContainEqual(modifiers.widgetURL('plumjar://week'));
  });

  test('the timeline holds no null, which a property list cannot store', () => {
    expect(JSON.stringify(getPublishedWidget('PlansWidget').entries)).not.toContain('null');
  });

  test.each(['PlansWidget', 'BalanceWidget'])('%s renders a placeholder without props', (name) => {
    const tree = render(getPublishedWidget(name).renderLayout({}, ENVIRONMENT)).toJSON();
    expect(listModifierTypes(tree)).toEqual(['containerBackground']);
  });
});

test.each(WIDGET_STATE_CASES)('both widgets show the $state state', async (stateCase) => {
  await publishWidgets(stateCase.family);
  expect(listTexts(renderWidget('PlansWidget'))).toEqual(stateCase.plansTexts);
  expect(listTexts(renderWidget('BalanceWidget'))).toEqual(stateCase.balanceTexts);
});
