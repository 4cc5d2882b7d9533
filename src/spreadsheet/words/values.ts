import type { Category, CreationType, InstalmentKind, PaymentStatus } from '@/domain/types';
import { Vocabulary } from './vocabulary';

export const CATEGORY_WORDS: Vocabulary<Category> = new Vocabulary({
  doll: 'Whole doll, whole dolls, doll, dolls, full doll, complete doll, full set, fullset, bjd, blythe, neo blythe, middie, barbie, pullip, dollfie, dollfie dream, smart doll, fashion doll, cotton doll | 整娃, 娃娃, 娃, 全套, 裸娃, 棉花娃娃, 小布 | ドール本体, ドール, 本体, フルセット, 人形, ブライス',
  head: 'Head, heads, faceplate, faceplates | 娃头, 头, 单头, 头部, 娃頭, 脸壳 | ヘッド, 頭',
  body: 'Body, bodies | 娃体, 素体, 身体, 体, 单体, 娃體, 素體 | ボディ, ボディー',
  eyeball:
    'Eyeballs, eyeball, eye, eyes, eye chips, chips | 眼珠, 眼睛, 眼, 眼片, 眼球 | アイ, ドールアイ, グラスアイ, レジンアイ, 目',
  wig: 'Wig, wigs, hair | 假发, 毛, 头发, 假毛, 假髮 | ウィッグ, ウイッグ',
  clothes:
    'Clothes, clothing, outfit, outfits, dress, dresses, costume, costumes, apparel, coat, jacket, shirt, blouse, skirt, trousers, pants, jeans, sweater, cardigan, kimono, socks | 娃衣, 衣服, 服装, 服饰, 套装, 裙, 裙子, 汉服 | ドール服, 衣装, 服, 洋服, お洋服, アウトフィット, ドレス, ワンピース',
  shoes:
    'Shoes, shoe, boots, sneakers, heels, sandals, footwear | 鞋子, 娃鞋, 鞋, 靴子 | 靴, シューズ, ブーツ, くつ',
  accessory:
    'Accessory, accessories, acc, prop, props, jewellery, jewelry, necklace, earrings, glasses, hat, hats, bag, bags, furniture, chair, stand, stands, hands, wings, ears | 配饰, 配件, 饰品, 道具, 家具, 眼镜, 帽子, 手组, 支架 | 小物, アクセサリー, アクセ, 雑貨, 家具, メガネ, 帽子, スタンド, ハンド',
  dollhouse: "Dollhouse, dollhouses, doll's house, room box | 娃屋 | ドールハウス",
  diy_kit:
    'DIY kit, diy kits, diy, kit, kits | 材料包, diy材料包, 手作材料包 | 手作りキット, キット, diyキット',
});

/** Where a row stands. `shipped` is paid for and not here yet; `leftOut` is only ever the collector's choice. */
export type Standing =
  'owned' | 'atMakeup' | 'ordered' | 'shipped' | 'wished' | 'sold' | 'cancelled' | 'leftOut';

export const hasArrived = (standing: Standing | undefined): boolean =>
  standing === 'owned' || standing === 'atMakeup' || standing === 'sold';

export const STANDING_WORDS: Vocabulary<Exclude<Standing, 'leftOut'>> = new Vocabulary({
  owned:
    'Owned, own, have, have it, got it, home, at home, arrived, received, delivered, in collection, in hand, collected, for sale, here, complete, completed, done, on display, displayed, in storage, stored, keep, keeping, selling | 已到家, 到家, 已到货, 到货, 已收货, 已拥有, 拥有, 已入, 在家, 已到, 交易成功, 已完成, 已签收, 待出 | 所持, 所有, 所持済み, お迎え, お迎え済み, お迎え済, 到着済み, 到着',
  atMakeup:
    'At makeup, at the artist, at artist, at faceup, away for faceup | 送妆中, 送妆, 在妆师处 | メイク中, メイク依頼中',
  ordered:
    'Ordered, on order, preorder, preordered, pending, waiting, layaway, on layaway, in production, awaiting payment, awaiting delivery, deposit paid, preorders, orders, incoming, not arrived, processing, reserved | 已下单, 预定, 预订, 已预定, 已预订, 预售, 待补款, 等待补款, 待付尾款, 已付定金, 待发货, 未到货, 未到家, 制作中, 工期中, 分期中, 待到货 | 注文済み, 注文済, 予約, 予約済み, 予約済, 予約中, 注文中, 到着待ち, お迎え待ち, 発送待ち',
  shipped:
    'Shipped, in transit, on its way, on the way, dispatched, paid, paid in full, fully paid, paid off | 已发货, 在途, 运输中, 待收货, 已补款, 已付清, 已付款, 已付全款, 全款, 已付尾款 | 発送済み, 発送済, 配送中, 支払い済み, 支払済み, 支払済, 入金済み',
  wished:
    'Wished, wish, wishlist, wishlisted, want, wanted, wants, wishes, wishlists, grail, grails, iso, to buy | 想要, 心愿, 心愿单, 想买, 种草, 愿望单 | 欲しい, ほしい, 欲しいもの, 欲しい物, ほしい物, ウィッシュリスト, 検討中, 未所持',
  sold: 'Sold, sold on, rehomed | 已出, 已售, 已售出, 已卖, 已卖出, 已转 | 売却済み, 売却済, 売却, 里子, 里子済み',
  cancelled:
    'Cancelled, canceled, order cancelled, refunded | 已取消, 取消, 跑单, 弃单, 已退款, 交易关闭 | キャンセル済み, キャンセル, キャンセル済, 取消済み, 返金済み',
});

export const PAYMENT_WORDS: Vocabulary<PaymentStatus> = new Vocabulary({
  paid: 'Paid, paid in full, fully paid, paid off, full, yes, y, true, x, ✓, ✔, ✅ | 已付清, 全款, 已付, 已付款, 已付全款, 付清, 已补款, 是 | 支払い済み, 支払済, 支払済み, 一括払い, 一括, 済, はい, ○',
  deposit_paid:
    'Deposit paid, deposit, partial, partly paid, partially paid, layaway | 已付定金, 定金, 分期, 待补款 | 内金支払い済み, 内金, 内金済, 分割払い',
  unpaid: 'Unpaid, not paid, no, n, false | 未付款, 未付, 待付款, 否 | 未払い, 未, いいえ',
});

export const PAYMENT_KIND_WORDS: Vocabulary<InstalmentKind> = new Vocabulary({
  deposit: 'Deposit, down payment | 定金, 订金 | 内金, 手付金',
  final: 'Final payment, final, balance, instalment, installment, layaway | 尾款, 补款 | 残金',
  shipping: 'Shipping fee, shipping, postage | 邮费, 运费 | 送料',
  other: 'Other fee, other, customs, tax | 其他费用, 关税 | その他の費用, 関税',
});

export const CREATION_WORDS: Vocabulary<CreationType> = new Vocabulary({
  diy: 'Made it myself, diy | 自制 | 自作',
  custom_commission: 'Custom commission, commission | 定制 | オーダーメイド',
});

/** What a cell may say in place of an amount or a date. */
export const PLAIN_WORDS: Vocabulary<'yes' | 'no' | 'unknown' | 'nothing' | 'free'> = new Vocabulary({
  yes: 'Yes, y, true, x, ok, done, paid, owned, have, arrived, received, delivered, sold, ✓, ✔, ☑, ✅, √ | 是, 有, 已补, 已补款, 已付, 已到, 已到家, 已出 | はい, あり, 済, 済み, ○, ◯',
  no: 'No, n, false, not yet, unpaid, not paid, pending, ✗, ✘, ❌, ☐ | 否, 没有, 未补, 未付, 未到 | いいえ, 未, まだ, ×',
  unknown: 'Unknown, ?, tbd, tba, tbc, not known | 未知, 待定, 不详 | 不明, 未定',
  nothing: 'None, n/a, null, nil, nan | 无, 暂无 | なし, 無し, 無',
  free: 'Free, free shipping, included, incl | 免费, 包邮 | 無料, 送料無料, 送料込み, 込み',
});

const TOTAL =
  '(grand |sub-? ?|running )?totals?|sum|average|平均|summe|gesamt|合计|总计|小计|共计|总价|合計|總計|小計|総計|総額';

/** "Total", "Subtotal:", "Heads total", "Total spent (4 items)", but not "Total Eclipse head". */
export const TOTAL_LABEL: RegExp = new RegExp(
  `^(${TOTAL})( (spent|spend|cost|price|paid|owed|due|value|items|so far|outstanding|(for|in|of) .+|\\d+( items)?)|金额|金額|花费)?\\s*(\\(.*\\))?\\s*(:.*)?$|^(\\S+ ){1,2}(sub)?total:?$|^sub-? ?total\\b|(合计|小计|合計|小計):?$`,
);

/** What stands over figures about the list, or over a key to it. */
export const SUMMARY_LABEL: RegExp =
  /^(\w+ )?(summary|totals|stats|statistics|overview|breakdown|dashboard|legend|dropdowns?|lookups?)\b|^(key|lists|read ?me|instructions):?$|统计|汇总|概览|集計|統計|まとめ|凡例/;

export const FOOTNOTE: RegExp =
  /^([*※†]|\(?(notes?|nb|ps|todo|to do|注|注意|备注|说明|備考) ?:|(last )?updated\b|as of\b|(all )?prices? (are|in|incl)|最后更新|更新日)/;

export const LEDGER_LABEL: RegExp =
  /^(payments?|instal+ments|face-?ups?|make-?up)( (log|history|schedule|sessions))?$|^(付款|支付|送妆|妆面)记录$|^(支払い?|メイク)(履歴|記録)$/i;
