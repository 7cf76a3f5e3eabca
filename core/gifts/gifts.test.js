import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as core from '../index.js';
import { TestFamily } from '../testing/testFamily.js';

function createFamilyWithGift(balance, giftFields) {
  const family = new TestFamily();
  family.addPoints(balance);
  return { family, gift: family.addGift({ cost: 25, ...giftFields }) };
}

const getStockLeft = (family, gift) => core.findGiftView(family.snapshot, gift.id).stockLeft;

const tryRedeem = (family, gift) =>
  family.tryAction(core.redeemGift, { giftId: gift.id, redemptionId: family.createId() });

function editGift(family, gift, fields, initialStockLeft = getStockLeft(family, gift)) {
  const draft = { ...gift, memberIds: [gift.memberId], stockLeft: initialStockLeft, ...fields };
  family.runAction(core.updateGift, { giftId: gift.id, draft, initialStockLeft });
}

test('confirming one redemption twice spends once', () => {
  const { family, gift } = createFamilyWithGift(60, { stockLeft: 2 });
  const input = { giftId: gift.id, redemptionId: family.createId() };
  family.runAction(core.redeemGift, input);
  family.runAction(core.redeemGift, input);
  assert.deepEqual([family.getBalance(), getStockLeft(family, gift)], [35, 1]);
});

test('a cost that changed during the confirmation is not charged', () => {
  const { family, gift } = createFamilyWithGift(60);
  editGift(family, gift, { cost: 40 });
  const input = { giftId: gift.id, redemptionId: family.createId(), confirmedCost: 25 };
  assert.equal(family.tryAction(core.redeemGift, input).refusal.code, 'giftCostChanged');
  assert.equal(family.getBalance(), 60);
});

test('cancelling twice after a price change refunds the paid cost and the stock once', () => {
  const { family, gift } = createFamilyWithGift(30, { stockLeft: 1 });
  const redemptionRef = family.redeemGift(gift);
  editGift(family, gift, { cost: 40 });
  family.runAction(core.cancelRedemption, { redemptionRef });
  family.runAction(core.cancelRedemption, { redemptionRef });
  assert.deepEqual(family.listLedger(), [
    ['manual', 30],
    ['redeem', -25],
    ['redeemCancel', 25],
  ]);
  assert.equal(getStockLeft(family, gift), 1);
});

test('a negative balance counts towards the missing points', () => {
  const { family, gift } = createFamilyWithGift(-4);
  assert.deepEqual(tryRedeem(family, gift).refusal, {
    code: 'notEnoughPoints',
    params: { missingPoints: 29 },
  });
});

test('a gift with stock 0 is out of stock', () => {
  const { family, gift } = createFamilyWithGift(30, { stockLeft: '0' });
  assert.equal(tryRedeem(family, gift).refusal.code, 'outOfStock');
});

test('blank stock means unlimited', () => {
  const { family, gift } = createFamilyWithGift(30, { stockLeft: ' ' });
  assert.equal(getStockLeft(family, gift), null);
});

test('cancelling the redemption of a deleted gift refunds it without reviving the gift', () => {
  const { family, gift } = createFamilyWithGift(30);
  const redemptionRef = family.redeemGift(gift);
  family.runAction(core.deleteGift, { giftId: gift.id });
  family.runAction(core.cancelRedemption, { redemptionRef });
  assert.equal(family.getBalance(), 30);
  assert.deepEqual(core.listGiftViews(family.snapshot, family.memberId), []);
});

test('restocking takes the number left', () => {
  const { family, gift } = createFamilyWithGift(30, { stockLeft: 1 });
  family.redeemGift(gift);
  editGift(family, gift, { stockLeft: 3 });
  assert.equal(getStockLeft(family, gift), 3);
});

test('saving an editor that opened before a redemption does not restock', () => {
  const { family, gift } = createFamilyWithGift(30, { stockLeft: 2 });
  family.redeemGift(gift);
  editGift(family, gift, { name: 'Cinema' }, 2);
  assert.equal(getStockLeft(family, gift), 1);
});

test('pinning a gift unpins the other', () => {
  const { family, gift } = createFamilyWithGift(30);
  const otherGift = family.addGift({ cost: 60 });
  family.runAction(core.setGiftPinned, { giftId: gift.id, isPinned: true });
  family.runAction(core.setGiftPinned, { giftId: otherGift.id, isPinned: true });
  assert.deepEqual(
    core.listGiftViews(family.snapshot, family.memberId).map(({ isPinned }) => isPinned),
    [false, true],
  );
});

test('handing a gift over changes no points', () => {
  const { family, gift } = createFamilyWithGift(30);
  const input = { redemptionRef: family.redeemGift(gift), isHandedOver: true };
  assert.deepEqual(Object.keys(family.runAction(core.setRedemptionHandedOver, input)), [
    'redemptions',
  ]);
});

test('the history pages across months, newest first', () => {
  const { family, gift } = createFamilyWithGift(100);
  const redemptions = ['2027-01-11', '2027-02-11', '2027-03-11'].map((date) => {
    family.setTime(date);
    return family.redeemGift(gift);
  });
  assert.deepEqual(
    core.getRedemptionPage(family.snapshot, { memberId: family.memberId, limit: 2 }),
    {
      redemptions: [redemptions[2], redemptions[1]],
      hasMore: true,
    },
  );
});

for (const [balance, expectedLevel] of [
  [-4, 0],
  [10, 0.4],
  [30, 1],
]) {
  test(`a balance of ${balance} fills the jar to ${expectedLevel} of a pinned 25-point gift`, () => {
    const { family, gift } = createFamilyWithGift(balance);
    family.runAction(core.setGiftPinned, { giftId: gift.id, isPinned: true });
    assert.equal(core.getJarView(family.snapshot, family.memberId).fillLevel, expectedLevel);
  });
}

test('the jar has no pinned gift once that gift is deleted', () => {
  const { family, gift } = createFamilyWithGift(10);
  family.runAction(core.setGiftPinned, { giftId: gift.id, isPinned: true });
  family.runAction(core.deleteGift, { giftId: gift.id });
  assert.equal(core.getJarView(family.snapshot, family.memberId).pinnedGiftView, null);
});
