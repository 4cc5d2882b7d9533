import { Vocabulary } from './vocabulary';

// In the order of an export's columns. Where a word has several meanings, the column's cells decide.
const WORDS = {
  name: 'Name, item, item name, title, doll, doll name, product, product name, item title, what, article, nom, nombre, bezeichnung, artikel | 名称, 名字, 娃名, 品名, 物品, 物品名称, 商品, 商品名称, 宝贝名称, 标题, 名稱 | 名前, 商品名, アイテム, アイテム名, ドール名, タイトル, 品目',
  category:
    'Category, type, kind, item type, part, part type, kategorie, typ | 分类, 类别, 类型, 种类, 品类, 分類, 類別, 類型 | カテゴリー, カテゴリ, 種類, 種別, 区分, ジャンル',
  status:
    'Status, state, order status, ownership, collection status | 状态, 订单状态, 进度, 狀態 | ステータス, 状況, 状態, 所持状況',
  owned:
    'Owned, own, have, have it, got it, in collection, collected | 已拥有, 拥有, 是否拥有, 已入 | 所持, 所有, 所持済み',
  wished: 'Wished, wish, wishlist, want, wanted | 想要, 心愿, 心愿单 | 欲しい, ほしい物',
  'purchase.store':
    'Store, shop, seller, vendor, dealer, retailer, source, bought from, bought at, purchased from, purchased at, where bought, where, purchase place, purchase location, platform, marketplace, laden, store name, shop name | 店铺, 店家, 卖家, 商家, 店名, 店铺名称, 购买渠道, 购入渠道, 渠道, 来源, 平台, 购买地点, 购于, 店鋪, 賣家 | 購入店, 購入先, 購入場所, 購入店舗, 店舗名, 店, 購入元, 販売店, 入手先, ショップ, 店舗, お店, お迎え先',
  price:
    'Price, cost, purchase price, price paid, paid price, item price, unit price, amount, bought for, spent, preis, prix, precio | 价格, 价钱, 单价, 金额, 购入价, 购入价格, 购买价格, 入手价, 买入价, 花费, 全款, 價格, 價錢 | 価格, 値段, 金額, 購入価格, 購入金額, 本体価格, 単価, 代金, お迎え価格, 購入額',
  'purchase.totalPrice':
    'Total price, total, total cost, total amount, total spent, grand total, order total, price incl shipping, price with shipping, cost with shipping, total with shipping, all in, final price, final cost, gesamtpreis | 总价, 总额, 总金额, 合计, 总计, 總價 | 合計金額, 合計, 総額',
  quantity: 'Quantity, qty, pieces, pcs, count | 数量, 件数, 个数, 數量 | 数量, 個数, 点数',
  currency: 'Currency | 币种, 货币, 幣別 | 通貨',
  paid: 'Amount paid, paid, paid so far, total paid, paid amount, paid to date | 已付金额, 已付, 已付款, 已支付, 实付, 实付款, 实付金额 | 支払済み額, 支払額, 支払い済み, 支払済, 支払金額',
  owed: 'Still owed, owed, owing, amount owed, amount due, outstanding, remaining, remaining balance, balance, balance due, left to pay | 待付金额, 待付, 未付, 未付金额, 欠款 | 未払い額, 未払い, 残高',
  'purchase.manualStatus':
    'Payment status, status, payment, paid, paid in full, paid off | 付款状态, 状态, 支付状态, 付款情况, 是否付款, 已付, 已付款, 全款 | 支払い状況, ステータス, 状況, 支払状況, 支払い, 支払い済み, 支払済, 一括払い',
  paidAt:
    'Paid on, payment date, date paid, paid date, paid | 付款日期, 付款时间, 支付日期, 支付时间 | 支払日, 支払い日, 入金日',
  'purchase.orderDate':
    'Order date, date, ordered, ordered on, date ordered, purchase date, purchased, purchased on, date purchased, date of purchase, bought, bought on, date bought, acquired, date acquired, acquisition date, preorder date, when, datum, kaufdatum | 下单日期, 下单时间, 日期, 购买日期, 购买时间, 购入日期, 购入时间, 入手日期, 入手时间, 订单日期, 订单提交时间, 订单创建时间, 下單日期, 購買日期 | 注文日, 購入日, 日付, 予約日, 購入年月日',
  'purchase.expectedDelivery':
    'Expected delivery, expected, eta, estimated delivery, expected arrival, estimated arrival, expected date, expected delivery date, due to arrive | 预计到货, 预计到货日期, 预计到货时间, 预计到家, 预计发货 | 到着予定日, 到着予定, お届け予定, お届け予定日, 発送予定, お迎え予定日',
  'purchase.shippedAt':
    'Shipped on, shipped, ship date, shipping date, date shipped, dispatched | 发货日期, 发货时间, 是否发货, 已发货 | 発送日, 出荷日',
  'purchase.deliveredAt':
    'Delivered on, delivered, delivery date, date delivered, arrived, arrived on, arrival, arrival date, date arrived, received, received on, received date, date received, collecting date, came home, home date | 到货日期, 到货时间, 到货, 到家日期, 到家时间, 到家, 已到家, 是否到家, 是否到货, 收货日期, 到貨日期 | 到着日, お迎え日, お迎え, 受取日, 到着',
  'deposit.amount':
    'Deposit, deposit amount, down payment, deposit paid | 定金, 订金, 定金金额, 已付定金, 首付, 訂金 | 内金, 手付金, 頭金, 前金, 予約金',
  'deposit.dueDate': 'Deposit due, deposit due date | 定金截止日期, 定金截止 | 内金期限',
  'deposit.paidAt':
    'Deposit paid, deposit paid on, deposit paid date, deposit date | 定金支付日期, 定金日期, 定金时间, 定金已付, 已付定金 | 内金支払日',
  'final.amount':
    'Final payment, final, final amount, final paid, remainder, rest | 尾款, 尾款金额, 补款, 补款金额, 補款 | 残金, 残額',
  'final.dueDate':
    'Final due, final due date, final payment due, final payment due date, final payment date, final date, due, due date, deadline, next due, next payment, next payment due, payment due, balance due, balance due date | 尾款截止日期, 尾款日期, 尾款时间, 尾款截止, 补款日期, 补款时间, 补款截止, 截止日期 | 残金期限, 残金支払期限, 支払期限, 支払い期限, 残金期日',
  'final.paidAt':
    'Final paid, final paid on, final paid date, final payment paid, final payment paid on, balance paid | 尾款支付日期, 尾款已付, 已付尾款, 已补款 | 残金支払日',
  'shipping.amount':
    'Shipping fee, shipping, shipping cost, shipping price, postage, delivery fee, s&h, p&p, shipping paid, domestic shipping, international shipping | 邮费, 运费, 国内运费, 国际运费, 快递费, 补邮, 郵費, 運費 | 送料, 配送料, 国内送料, 国際送料',
  'shipping.dueDate':
    'Shipping due, shipping due date, shipping fee due | 邮费截止日期, 运费截止日期, 邮费日期, 补邮日期, 补邮时间 | 送料期限',
  'shipping.paidAt':
    'Shipping paid, shipping paid on, shipping paid date, shipping fee paid | 邮费支付日期, 运费支付日期, 邮费已付 | 送料支払日',
  'other.amount':
    'Other fee, other fees, fees, tax, customs, duty, import tax, vat, agent fee, proxy fee, paypal fee, service fee, handling | 其他费用, 关税, 税费, 代购费, 手续费 | その他の費用, 関税, 手数料, 代行手数料',
  'other.dueDate': 'Other fee due | 其他费用截止日期 | その他の費用の期限',
  'other.paidAt': 'Other fee paid | 其他费用支付日期 | その他の費用の支払日',
  'payment.kind': 'Kind of payment | 付款类型 | 支払いの種類',
  'payment.label': 'What it is for | 费用名目 | 費用の内容',
  'payment.amount': 'Payment amount, instalment, installment | 付款金额 | 支払い額',
  'payment.foreignAmount': 'Foreign amount | 外币金额 | 外貨の金額',
  isInPrice: 'Included in the price | 已含在价格中 | 価格に含む',
  'payment.dueDate': 'Payment due on | 付款截止日期 | 支払い期日',
  'payment.paidAt': 'Payment made on | 付款完成日期 | 支払い完了日',
  morePayments: 'More payments | 更多付款 | その他の支払い',
  'purchase.foreignPrice': 'Price in another currency, foreign price | 外币价格 | 外貨価格',
  'purchase.foreignCurrency': 'Priced in | 计价币种 | 表示通貨',
  'purchase.foreignTotal': 'Foreign total | 外币总价 | 外貨の合計',
  'purchase.rate': 'Exchange rate | 汇率 | 為替レート',
  'purchase.homeCurrency': 'Converted to | 换算币种 | 換算先の通貨',
  'purchase.estimate': 'Shop’s estimate, production time, lead time | 工期, 预计工期 | 納期, 納期の目安',
  'purchase.earlierPromises': 'Promised earlier | 此前承诺日期 | 以前の予定日',
  'purchase.disputeUntil': 'Last day to dispute, dispute deadline | 申诉截止日期 | 異議申し立て期限',
  'purchase.orderNumber': 'Order number, order no, order id | 订单号, 订单编号 | 注文番号',
  'purchase.trackingNumber': 'Tracking number, tracking, tracking no | 快递单号, 运单号, 物流单号 | 追跡番号',
  'purchase.cancelledAt': 'Cancelled on, cancelled, canceled | 取消日期 | キャンセル日',
  'purchase.refund':
    'Refund, refunded, amount refunded, refunded on cancelling | 退款, 退款金额, 取消后退款 | 返金, 返金額, キャンセル時の返金',
  'purchase.earlierRefund': 'Refund before cancelling | 取消前退款 | キャンセル前の返金',
  'purchase.totalBeforeCancelling': 'Total before cancelling | 取消前总价 | キャンセル前の合計',
  'purchase.paidBeforeCancelling': 'Paid before cancelling | 取消前已付 | キャンセル前の支払額',
  tags: 'Tags, tag, labels, keywords | 标签, 標籤 | タグ',
  characters:
    'Characters, character, character name, oc, oc name, doll, for, for doll, belongs to, worn by | 角色, 人设, 角色名, 所属, 人設 | キャラクター, キャラ, キャラ名, うちの子, うちの子設定',
  notes:
    'Notes, note, comment, comments, remark, remarks, memo, description | 备注, 说明, 笔记, 備註 | メモ, 備考, コメント',
  'details.maker':
    'Maker, company, brand, manufacturer, doll company, make, hersteller | 娃社, 品牌, 厂商, 厂家, 社名 | メーカー, ブランド, ディーラー',
  'details.sculpt':
    'Sculpt, mold, mould, model, head sculpt, face mold | 型号, 头型, 头模, 官名 | 型番, モデル, ヘッド型, 造形',
  'details.scale': 'Scale, size, doll size | 尺寸, 比例, 尺码 | サイズ, スケール',
  'details.resin':
    'Resin colour, resin color, resin, skin, skin tone, skin color, skin colour | 肤色, 膚色 | 肌色, 肌の色, スキン',
  'details.headGirth': 'Head girth, head circumference, head size | 头围 | 頭囲',
  'details.wigSize': 'Wig size | 假发尺寸 | ウィッグサイズ',
  'details.eyeSize': 'Eye size | 眼珠尺寸, 眼径 | アイサイズ',
  'details.neckGirth': 'Neck girth, neck, neck size, neck circumference | 颈围, 脖围 | 首回り, 首周り',
  'details.footLength': 'Foot length, foot size, shoe size, shoe length | 脚长 | 足のサイズ, 足長',
  'details.colour': 'Colour, color, item colour | 颜色, 顏色, 藏品颜色 | 色, カラー, アイテムの色',
  'details.edition':
    'Edition number, edition, limited number | 限量编号, 限定编号 | エディション番号, シリアル番号',
  'details.condition': 'Condition | 成色, 品相, 新旧 | コンディション',
  'details.flaws': 'Flaws, flaw, damage, defects | 瑕疵, 瑕疵说明 | 傷や汚れ, 傷, 難点',
  'details.place':
    'Kept in, location, storage, stored in, place | 存放位置, 位置, 收纳位置 | 保管場所, 収納場所',
  'details.estimatedValue':
    'Estimated value, value, current value, market value, worth | 估值, 估价, 市价 | 評価額, 相場',
  'details.hasBox': 'Original box, box, has box, boxed | 原盒, 官箱 | 元箱, 箱',
  'details.hasCertificate': 'Certificate, coa, certificate of authenticity | 证书, 出生证 | 証明書',
  'makeup.artist':
    'Makeup artist, artist, face-up, face-up artist, face-up by, makeup by | 妆师, 化妆师, 妆娘, 妝師 | メイク師, メイク担当, メイク作家',
  'makeup.fee':
    'Makeup fee, makeup cost, face-up fee, face-up cost, face-up price, face-up, makeup | 妆费, 妆面费 | メイク代',
  'makeup.depositPaid': 'Makeup paid | 已付妆费 | メイク代支払額',
  'makeup.sentAt': 'Sent for makeup, sent on | 送妆日期 | メイク発送日',
  'makeup.expectedReturn': 'Expected back | 预计回妆 | メイク返送予定日',
  'makeup.returnedAt': 'Back from makeup, returned on | 回妆日期 | メイク返送日',
  'makeup.notes': 'Makeup notes | 妆面备注 | メイクのメモ',
  'sale.soldAt':
    'Sold on, sold, date sold, sold date, sale date | 售出日期, 卖出日期, 出售日期, 已出, 是否已出 | 売却日, 里子, 里子日',
  'sale.price':
    'Sale price, sold for, sold price, selling price, sold | 售出价格, 售出价, 卖出价, 卖出价格, 出物价, 出售价格 | 売却価格, 売却額, 売値',
  'sale.fees': 'Sale fees, selling fees | 售出手续费 | 販売手数料',
  'sale.channel': 'Sold through, sold via | 售出渠道 | 売却先',
  'sale.buyerNote': 'Buyer note, buyer, sold to | 买家备注, 买家 | 購入者メモ',
  'sale.buyerTakesOver': 'Buyer takes over | 买家接手 | 購入者が引き継ぐ',
  'creation.type': 'How it was made | 制作方式 | 制作方法',
  'creation.maker': 'Created by | 制作者 | 作り手',
  'creation.materialsCost': 'Materials cost | 材料费 | 材料費',
  'creation.startedAt': 'Started on | 开工日期 | 制作開始日',
  'creation.finishedAt': 'Finished on | 完工日期 | 完成日',
  'creation.notes': 'Creation notes | 制作备注 | 制作メモ',
  'wish.expectedPrice': 'Expected price, budget | 预计价格, 预算 | 予想価格, 予算',
  'wish.closesAt': 'Orders close | 截单日期 | 受注締切',
  'wish.link': 'Link, url, website, web page | 链接 | リンク',
  orderShare: 'Share of orders | 订单分摊 | 注文の分担額',
  'line.price': 'Price in the order | 订单内价格 | 注文内の価格',
  'line.deliveredAt': 'Arrived before the rest | 先到日期 | 先に到着した日',
  orderId: 'Journal order id | 手账订单编号 | ジャーナル注文ID',
  journalId: 'Journal id | 手账编号 | ジャーナルID',
};

export type ColumnKey = keyof typeof WORDS;

export const HEADERS: Vocabulary<ColumnKey> = new Vocabulary(WORDS);

/** What a header says of the payment that another header names, above it or on its left. */
export const PAYMENT_PARTS: Vocabulary<'amount' | 'dueDate' | 'paidAt'> = new Vocabulary({
  amount: 'Amount, price, cost, sum | 金额, 价格, 费用 | 金額, 価格, 額',
  dueDate:
    'Due, due date, due on, due by, date due, deadline | 截止, 截止日期, 截止时间, 期限 | 期限, 期日, 支払期限, 支払い期限, 締切',
  paidAt:
    'Paid, paid on, date paid, paid date, payment date, date, when, status | 已付, 已付款, 是否已付, 日期, 时间, 付款日期, 付款时间, 支付日期, 支付时间, 状态 | 支払日, 支払い日, 入金日, 日付, 支払済, 支払い済み, 済',
});

/** The first of these that a row fills names its item. */
export const NAMING_KEYS = ['name', 'details.sculpt', 'characters'] as const;
