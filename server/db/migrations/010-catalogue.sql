-- Stock is what staff have supplied less what has been sold. Orders write only the second, so an
-- import can hold its products' rows for as long as it needs.
alter table products rename column stock to units_supplied;
alter table products drop constraint products_stock_check;

create table units_sold (
  product_id uuid primary key references products,
  -- Below zero once units that sold before this table existed have come back.
  units integer not null default 0
) with (fillfactor = 70);
insert into units_sold (product_id) select id from products;

-- A change to a column of a whole unique index blocks new rows that refer to the product, such as a
-- cart's. One to a column of a partial index does not.
alter table products drop constraint products_sku_key_key;
create unique index on products (sku_key) where sku_key is not null;

-- The exported row that was last imported for the product, so that its edits apply once.
alter table product_details add column last_import jsonb;
update product_details
set last_import = jsonb_build_object('mark', right(stock_seen, 8), 'stock', stock)
from stock_imports where stock_imports.product_id = product_details.product_id;
drop table stock_imports;

-- The name of a picture that was matched to its product by SKU. The same name replaces it.
alter table media add column file_name text;

drop function list_product_words, list_new_product_words cascade;
drop table product_words, search_words;
alter table categories drop column words;
delete from search_spellings;

-- The version of the code that wrote products.words. A newer one writes them again when it starts.
create table search_index (version integer not null);
insert into search_index values (1);

create table search_misses (
  query text collate "C" primary key,
  searches integer not null,
  last_on date not null
);

create table search_synonyms (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  words text[] not null,
  also_finds text[] not null
);

-- Model-written.
insert into search_synonyms (words, also_finds) values
  ('{aluminium, aluminum, ألمنيوم, ألومنيوم}', '{}'),
  ('{colour, color}', '{}'),
  ('{grey, gray, رمادي}', '{}'),
  ('{spices, بهارات, توابل}', '{}'),
  ('{pasta, macaroni, معكرونة, مكرونة, باستا}', '{spaghetti}'),
  ('{chilli, chili}', '{}'),
  ('{coriander, cilantro, كزبرة}', '{}'),
  ('{courgette, zucchini, كوسا, كوسة}', '{}'),
  ('{aubergine, eggplant, باذنجان}', '{}'),
  ('{potato, بطاطس, بطاطا}', '{}'),
  ('{tomato, طماطم, طماط, بندورة}', '{}'),
  ('{prawns, shrimp, روبيان, ربيان, جمبري}', '{}'),
  ('{fish, سمك, أسماك}', '{}'),
  ('{meat, لحم, لحوم}', '{}'),
  ('{chicken, دجاج, دياي}', '{}'),
  ('{dates, تمر, تمور}', '{}'),
  ('{cheese, جبن, أجبان}', '{}'),
  ('{oil, زيت, زيوت}', '{}'),
  ('{water, ماء, مياه, ماي}', '{}'),
  ('{flour, طحين, دقيق}', '{}'),
  ('{rice, أرز, رز}', '{}'),
  ('{chocolate, choco, شوكولاتة, شوكولا, شيكولاتة, كاكاو}', '{}'),
  ('{sweets, candy, حلوى, حلاوة, حلويات}', '{}'),
  ('{biscuits, cookies, بسكويت, بسكوت}', '{}'),
  ('{crisps, chips, شيبس, شبس, بطاطس رقائق}', '{}'),
  ('{yoghurt, yogurt, زبادي, روب}', '{}'),
  ('{tyre, tire, تاير, كاوتش}', '{}'),
  ('{pen, قلم, أقلام}', '{}'),
  ('{football, soccer, كرة قدم}', '{}'),
  ('{bicycle, bike, دراجة, سيكل}', '{}'),
  ('{stroller, pram, pushchair, عربة أطفال}', '{}'),
  ('{diapers, nappies, حفاضات, حفاظات, حفائض}', '{}'),
  ('{toy, لعبة, ألعاب}', '{}'),
  ('{baby, infant, رضيع, رضع, بيبي}', '{}'),
  ('{kids, children, طفل, أطفال, يهال}', '{boys, girls}'),
  ('{women, ladies, female, نسائي, نساء, حريمي, سيدات}', '{}'),
  ('{men, male, gents, رجالي, رجال}', '{}'),
  ('{necklace, قلادة, عقد}', '{}'),
  ('{jewellery, jewelry, مجوهرات}', '{}'),
  ('{sunglasses, نظارة شمسية}', '{}'),
  ('{socks, جوارب, دلاغ}', '{}'),
  ('{hijab, shayla, sheila, headscarf, حجاب, شيلة, طرحة}', '{}'),
  ('{abaya, عباية, عباءة}', '{}'),
  ('{kandura, kandora, thobe, dishdasha, كندورة, ثوب, دشداشة}', '{}'),
  ('{dress, فستان, فساتين}', '{}'),
  ('{swimsuit, swimwear, مايوه, ملابس سباحة}', '{}'),
  ('{pyjamas, pajamas, sleepwear, nightwear, بيجامة, بجامة}', '{}'),
  ('{jacket, جاكيت, سترة}', '{}'),
  ('{sweater, jumper, pullover, كنزة, بلوفر}', '{}'),
  ('{trousers, pants, بنطلون, بنطال, سروال}', '{}'),
  ('{shirt, قميص, قمصان}', '{}'),
  ('{t-shirt, tee, تيشيرت, تي شيرت, فانيلة}', '{}'),
  ('{slippers, flip flops, شبشب, نعال}', '{}'),
  ('{sneakers, trainers, running shoes, sports shoes, حذاء رياضي, سنيكرز, كوتشي}', '{}'),
  ('{shoes, footwear, حذاء, أحذية, جوتي, جزمة, شوز}', '{sneakers, trainers, loafers}'),
  ('{wallet, purse, محفظة}', '{}'),
  ('{suitcase, luggage, حقيبة سفر, شنطة سفر}', '{}'),
  ('{backpack, rucksack, حقيبة ظهر, شنطة ظهر}', '{}'),
  ('{bag, حقيبة, حقائب, شنطة, شنط, جنطة}', '{handbag, backpack, briefcase, tote}'),
  ('{makeup, cosmetics, مكياج, ميك اب}', '{}'),
  ('{nail polish, nail varnish, طلاء أظافر, مناكير}', '{}'),
  ('{lipstick, أحمر شفاه, روج, حمرة}', '{}'),
  ('{moisturiser, moisturizer, moisturising, moisturizing, مرطب}', '{}'),
  ('{deodorant, deo, antiperspirant, مزيل عرق}', '{}'),
  ('{sunscreen, sunblock, sun cream, واقي شمس, صن بلوك}', '{}'),
  ('{oud, oudh, عود}', '{}'),
  ('{incense, bakhoor, bukhoor, بخور, دخون}', '{}'),
  ('{perfume, fragrance, parfum, cologne, عطر, عطور, برفان, بارفان, برفيوم}', '{eau de toilette, edp, edt}'),
  ('{tissue, مناديل, محارم, كلينكس}', '{}'),
  ('{trash, garbage, rubbish, waste, قمامة, زبالة, نفايات}', '{}'),
  ('{candle, شمعة, شموع}', '{}'),
  ('{shelf, رف, رفوف, أرفف}', '{}'),
  ('{torch, flashlight, كشاف}', '{}'),
  ('{bulb, لمبة, ليت}', '{}'),
  ('{lamp, مصباح, أباجورة}', '{}'),
  ('{wardrobe, closet, دولاب, كبت, خزانة ملابس}', '{}'),
  ('{curtain, drapes, ستارة, ستائر}', '{}'),
  ('{towel, منشفة, مناشف, فوطة}', '{}'),
  ('{duvet, comforter, quilt, لحاف}', '{}'),
  ('{blanket, بطانية, برنوص}', '{}'),
  ('{pillow, وسادة, وسائد, مخدة}', '{cushion}'),
  ('{rug, carpet, سجادة, زولية}', '{}'),
  ('{sofa, couch, كنبة, كنب, أريكة, قنفة}', '{}'),
  ('{knife, سكين, سكاكين}', '{}'),
  ('{plate, صحن, صحون, طبق, أطباق}', '{}'),
  ('{cup, كوب, أكواب, كاسة}', '{mug, فنجان}'),
  ('{flask, thermos, ترمس, مطارة}', '{}'),
  ('{pot, قدر, قدور, طنجرة, جدر, حلة}', '{saucepan, casserole}'),
  ('{frying pan, frypan, skillet, مقلاة, طاسة}', '{}'),
  ('{shaver, razor, ماكينة حلاقة, مكينة حلاقة}', '{trimmer}'),
  ('{hair dryer, blow dryer, مجفف شعر, سشوار, استشوار}', '{}'),
  ('{blender, خلاط}', '{}'),
  ('{kettle, غلاية}', '{}'),
  ('{cooker, stove, طباخ, بوتاجاز, موقد}', '{}'),
  ('{microwave, ميكروويف, مايكرويف, مايكروويف}', '{}'),
  ('{air fryer, قلاية هوائية, إير فراير, مقلاة هوائية}', '{}'),
  ('{vacuum, hoover, مكنسة}', '{}'),
  ('{air conditioner, aircon, مكيف, تكييف}', '{}'),
  ('{washing machine, washer, غسالة}', '{}'),
  ('{fridge, refrigerator, ثلاجة, تلاجة, براد}', '{}'),
  ('{wireless, cordless, لاسلكي, وايرلس}', '{}'),
  ('{flash drive, usb stick, pen drive, فلاشة, فلاش ميموري}', '{}'),
  ('{smartwatch, smart watch, ساعة ذكية}', '{}'),
  ('{playstation, بلايستيشن, بلاي ستيشن}', '{ps5, ps4}'),
  ('{controller, gamepad, joystick, يد تحكم, ذراع تحكم}', '{}'),
  ('{remote, ريموت, جهاز تحكم}', '{}'),
  ('{mouse, mice, ماوس, فأرة}', '{}'),
  ('{keyboard, كيبورد, لوحة مفاتيح}', '{}'),
  ('{screen protector, screen guard, واقي شاشة, لاصقة شاشة, اسكرينة, حماية شاشة}', '{}'),
  ('{case, كفر, جراب, حافظة}', '{cover}'),
  ('{cover, كفر, جراب, غطاء, أغطية, حافظة}', '{case}'),
  ('{cable, cord, كابل, كيبل, سلك, واير}', '{}'),
  ('{charger, شاحن, شواحن}', '{}'),
  ('{power bank, portable charger, باور بانك, بور بانك, شاحن متنقل, بنك طاقة}', '{}'),
  ('{speaker, سبيكر, مكبر صوت}', '{soundbar}'),
  ('{earbuds, buds, إيربودز}', '{airpods}'),
  ('{headphones, earphones, headset, سماعة رأس, سماعة أذن, هيدفون}', '{earbuds, airpods, buds}'),
  ('{tv, television, telly, تلفزيون, تليفزيون, تلفاز}', '{}'),
  ('{tablet, تابلت, جهاز لوحي}', '{ipad, آيباد}'),
  ('{computer, كمبيوتر, حاسوب, حاسب}', '{laptop, لابتوب}'),
  ('{laptop, لابتوب, لاب توب, كمبيوتر محمول, حاسوب محمول}', '{macbook, chromebook, ماك بوك}'),
  ('{iphone, آيفون}', '{}'),
  ('{phone, mobile, smartphone, cellphone, mobile phone, هاتف, هواتف, جوال, موبايل, تلفون, تليفون, تيلفون}', '{iphone, آيفون}');
