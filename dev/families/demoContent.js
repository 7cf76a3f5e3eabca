// What the demo family plans, saves for and works towards.

const SCHOOL_WEEK = [1, 2, 3, 4, 5];

export const DEMO_TAGS = [
  { name: 'Habits', color: '#10B981' },
  { name: 'School', color: '#3B82F6' },
  { name: 'Maths', color: '#4F46E5', parentName: 'School' },
  { name: 'Music', color: '#EC4899' },
  { name: 'Home', color: '#F59E0B' },
];

export const DEMO_MEMBERS = [
  {
    name: 'Lee',
    emoji: '🦊',
    routines: [
      { title: 'Make the bed', emoji: '🛏️', time: '07:05', points: 1, tagName: 'Habits' },
      {
        title: 'Piano practice',
        emoji: '🎹',
        time: '16:00',
        points: 5,
        tagName: 'Music',
        weekdays: [1, 4, 6],
      },
      {
        title: 'Maths sheet',
        emoji: '✏️',
        time: '17:15',
        points: 3,
        tagName: 'Maths',
        quadrant: 'Q1',
        weekdays: SCHOOL_WEEK,
      },
      {
        title: 'Set the table',
        emoji: '🍽️',
        time: '18:00',
        points: 1,
        penalty: 1,
        tagName: 'Home',
        weekdays: [0, 2, 5],
      },
      { title: 'Read 15 minutes', emoji: '📖', time: '19:15', points: 2, tagName: 'Habits' },
    ],
    gifts: [
      { name: 'Choose the film', icon: '🎬', cost: 30, stockLeft: 5 },
      { name: 'New book', icon: '📚', cost: 90 },
      { name: 'Extra story', icon: '🌙', cost: 10 },
      { name: 'Pick dinner', icon: '🍕', cost: 25 },
      { name: 'Day at the zoo', icon: '🦒', cost: 150 },
    ],
    goals: [
      {
        title: 'Learn to ride',
        emoji: '🚲',
        points: 30,
        doneCount: 3,
        steps: [
          'Balance and glide',
          'Pedal with help',
          'Brake safely',
          'Turn both ways',
          'Ride round the park',
        ],
      },
      {
        title: 'Science fair',
        emoji: '🌋',
        points: 20,
        doneCount: 1,
        steps: ['Pick a question', 'Build the volcano', 'Make the poster', 'Practise the talk'],
      },
    ],
  },
  {
    name: 'Mia',
    emoji: '🐼',
    usesPictureTiles: true,
    routines: [
      { title: 'Dress', emoji: '👕', time: '07:00', points: 1, tagName: 'Habits' },
      { title: 'Teeth', emoji: '🪥', time: '07:20', points: 1, tagName: 'Habits' },
      { title: 'Feed fish', emoji: '🐟', time: '17:00', points: 1, tagName: 'Home' },
      { title: 'Tidy up', emoji: '🧸', time: '19:00', points: 1, tagName: 'Home' },
    ],
    gifts: [
      { name: 'Sticker sheet', icon: '⭐', cost: 20 },
      { name: 'Soft play', icon: '🎈', cost: 50 },
    ],
    goals: [],
  },
  {
    name: 'Sam',
    emoji: '🐙',
    routines: [
      { title: 'Walk the dog', emoji: '🐕', time: '07:30', points: 2, tagName: 'Home' },
      {
        title: 'Homework',
        emoji: '📝',
        time: '17:00',
        points: 3,
        tagName: 'School',
        quadrant: 'Q2',
        weekdays: SCHOOL_WEEK,
      },
      {
        title: 'Tidy the bedroom',
        emoji: '🧹',
        time: '10:30',
        points: 4,
        tagName: 'Home',
        needsApproval: true,
        weekdays: [6],
      },
    ],
    gifts: [
      { name: 'An hour of games', icon: '🎮', cost: 15 },
      { name: 'Sleepover', icon: '⛺', cost: 80 },
    ],
    goals: [
      {
        title: 'Swim 200 metres',
        emoji: '🏊',
        points: 40,
        doneCount: 2,
        steps: ['50 metres', '100 metres', '200 metres'],
      },
    ],
  },
];
