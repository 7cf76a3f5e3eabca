// The templates that ship with the app. They are never stored or synced.
import { DEFAULT_REPEAT_DAY_COUNT } from '../repeats/repeatDraft.js';
import { BUILT_IN_TAGS } from '../tags/builtInTags.js';
import { createRuleOfLength } from './templateRepeat.js';

const repeatWeekly = (weekdays, dayCount = DEFAULT_REPEAT_DAY_COUNT) =>
  createRuleOfLength({ kind: 'weekdays', weekdays }, dayCount);

const DAILY = createRuleOfLength({ kind: 'daily' }, DEFAULT_REPEAT_DAY_COUNT);
const MONDAY_TO_FRIDAY = repeatWeekly([1, 2, 3, 4, 5]);
const ONE_SCHOOL_WEEK = repeatWeekly([1, 2, 3, 4, 5], 7);
const SATURDAYS = repeatWeekly([6]);
const SUNDAYS = repeatWeekly([0]);
const WEDNESDAYS_AND_SUNDAYS = repeatWeekly([0, 3]);

/** Shaped like a template record, except that each text is given by language. */
export const BUILT_IN_TEMPLATES = [
  {
    id: 'first-week-of-school',
    name: { en: 'First week of school', zh: '开学第一周' },
    emoji: '🎒',
    items: [
      {
        title: { en: 'Label belongings', zh: '给物品贴姓名贴' },
        emoji: '🔤',
        points: 3,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.school.name,
      },
      {
        title: { en: 'Ready to leave', zh: '按时准备好出门' },
        emoji: '⏰',
        time: '07:30',
        points: 2,
        quadrant: 'Q1',
        tagName: BUILT_IN_TAGS.habits.name,
        repeat: ONE_SCHOOL_WEEK,
      },
      {
        title: { en: 'Hand over school letters', zh: '把学校通知交给家长' },
        emoji: '💌',
        time: '18:00',
        points: 1,
        quadrant: 'Q3',
        tagName: BUILT_IN_TAGS.school.name,
        repeat: ONE_SCHOOL_WEEK,
      },
      {
        title: { en: 'Pack the bag', zh: '整理书包' },
        emoji: '🎒',
        time: '19:30',
        points: 2,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.school.name,
        repeat: ONE_SCHOOL_WEEK,
      },
      {
        title: { en: 'Talk about the week', zh: '聊聊这一周' },
        emoji: '🤝',
        dayOffset: 4,
        time: '18:30',
        points: 3,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.school.name,
      },
    ],
    gifts: [{ name: { en: 'Choose dinner', zh: '晚餐我来选' }, icon: '🍕', cost: 25 }],
  },
  {
    id: 'daily-habits',
    name: { en: 'Daily habits', zh: '日常习惯' },
    emoji: '🪥',
    items: [
      {
        title: { en: 'Get dressed', zh: '自己穿衣服' },
        emoji: '👕',
        time: '07:00',
        points: 1,
        quadrant: 'Q3',
        tagName: BUILT_IN_TAGS.habits.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Make the bed', zh: '整理床铺' },
        emoji: '🛏️',
        time: '07:05',
        points: 1,
        quadrant: 'Q4',
        tagName: BUILT_IN_TAGS.habits.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Morning teeth', zh: '早上刷牙' },
        emoji: '🪥',
        time: '07:20',
        points: 1,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.habits.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Tidy up', zh: '收拾玩具' },
        emoji: '🧸',
        time: '19:00',
        points: 1,
        quadrant: 'Q4',
        tagName: BUILT_IN_TAGS.habits.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Bedtime teeth', zh: '睡前刷牙' },
        emoji: '😴',
        time: '19:45',
        points: 1,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.habits.name,
        repeat: DAILY,
      },
    ],
    gifts: [
      { name: { en: 'Extra story', zh: '多讲一个故事' }, icon: '🌙', cost: 10 },
      { name: { en: 'Choose the film', zh: '电影我来选' }, icon: '🎬', cost: 30 },
    ],
  },
  {
    id: 'homework-list',
    name: { en: 'Homework list', zh: '作业清单' },
    emoji: '✏️',
    items: [
      {
        title: { en: 'List homework', zh: '列出今天的作业' },
        emoji: '🎯',
        time: '17:00',
        points: 1,
        quadrant: 'Q3',
        tagName: BUILT_IN_TAGS.school.name,
        repeat: MONDAY_TO_FRIDAY,
      },
      {
        title: { en: 'Do homework', zh: '完成作业' },
        emoji: '✏️',
        time: '17:15',
        points: 3,
        quadrant: 'Q1',
        tagName: BUILT_IN_TAGS.school.name,
        repeat: MONDAY_TO_FRIDAY,
      },
      {
        title: { en: 'Check and pack homework', zh: '检查作业并装进书包' },
        emoji: '🎒',
        time: '19:00',
        points: 1,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.school.name,
        repeat: MONDAY_TO_FRIDAY,
      },
      {
        title: { en: 'Go over the tricky bits', zh: '复习难点' },
        emoji: '🧮',
        time: '10:00',
        points: 3,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.school.name,
        repeat: SUNDAYS,
      },
    ],
    gifts: [{ name: { en: 'A friend over', zh: '请朋友来玩' }, icon: '🎉', cost: 50 }],
  },
  {
    id: 'reading-check-in',
    name: { en: 'Reading check-in', zh: '阅读打卡' },
    emoji: '📖',
    items: [
      {
        title: { en: 'Read 15 minutes', zh: '阅读 15 分钟' },
        emoji: '📖',
        time: '19:15',
        points: 2,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.reading.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Choose a book', zh: '挑一本书' },
        emoji: '📚',
        time: '10:00',
        points: 1,
        quadrant: 'Q4',
        tagName: BUILT_IN_TAGS.reading.name,
        repeat: SATURDAYS,
      },
      {
        title: { en: 'Retell the story', zh: '复述故事' },
        emoji: '⭐',
        time: '17:00',
        points: 3,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.reading.name,
        repeat: SUNDAYS,
      },
    ],
    gifts: [{ name: { en: 'New book', zh: '一本新书' }, icon: '📚', cost: 60 }],
  },
  {
    id: 'chores-helper',
    name: { en: 'Chores helper', zh: '家务小帮手' },
    emoji: '🧹',
    items: [
      {
        title: { en: 'Set the table', zh: '摆好碗筷' },
        emoji: '🍽️',
        time: '18:00',
        points: 1,
        quadrant: 'Q3',
        tagName: BUILT_IN_TAGS.home.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Clear the dishes', zh: '收拾餐桌' },
        emoji: '🧼',
        time: '18:45',
        points: 2,
        quadrant: 'Q4',
        tagName: BUILT_IN_TAGS.home.name,
        repeat: DAILY,
      },
      {
        title: { en: 'Take out the recycling', zh: '垃圾分类' },
        emoji: '🗑️',
        time: '19:00',
        points: 2,
        quadrant: 'Q4',
        tagName: BUILT_IN_TAGS.home.name,
        repeat: WEDNESDAYS_AND_SUNDAYS,
      },
      {
        title: { en: 'Tidy the bedroom', zh: '整理卧室' },
        emoji: '🧹',
        time: '10:30',
        points: 4,
        quadrant: 'Q2',
        tagName: BUILT_IN_TAGS.home.name,
        repeat: SATURDAYS,
      },
    ],
    gifts: [{ name: { en: 'Choose an outing', zh: '出游我来选' }, icon: '🎡', cost: 80 }],
  },
];
