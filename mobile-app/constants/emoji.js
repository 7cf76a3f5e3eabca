// The choices that the emoji pickers offer.

const splitEmoji = (text) => text.trim().split(/\s+/);

export const AVATAR_EMOJI = splitEmoji(`
  🦊 🐼 🐙 🐯 🐰 🐨 🦁 🐸 🐵 🐶 🐱 🐻
  🦄 🐧 🦉 🐢 🐳 🦖 👧 👦 👩 👨 👵 👴
`);

export const PLAN_EMOJI = splitEmoji(`
  🛏️ 🪥 👕 🛁 🧼 😴 🥣 🥦 💧 💊 🎒 🏫
  ✏️ 📖 📚 🧮 🔤 🔬 🌋 💻 🎹 🎻 🎸 🎨
  ⚽ 🏀 🏊 🚲 🏃 🩰 🍽️ 🧹 🧺 🗑️ 🧸 🛒
  🍳 🪴 🐟 🐶 🐱 📞 💌 🤝 ⏰ 🎯 🏆 ⭐
`);

export const GIFT_EMOJI = splitEmoji(`
  🎁 🌙 🎬 📚 🦒 🍕 ⛺ 🍦 🍰 🍫 🍿 🍔
  🎮 📺 📱 🎧 🧸 🧩 🎲 🪁 🎨 🚂 🤖 🚀
  🚲 🛴 🛹 ⚽ 🏊 🎳 🎡 🏖️ 🎟️ 🎉 👟 💰
`);
