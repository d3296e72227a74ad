-- A small shop as version 1.1.0 (c1d0b4d) left it on 2027-01-18 at 08:00 UTC, for the tables of
-- migrations 001 to 007, with open orders, returns, withdrawals and card actions. Never regenerate it.
INSERT INTO users OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-4ff2-770a-be53-b6a0e289b254', 1, '+971500000001', NULL, NULL, NULL, NULL, NULL, 'en', 'staff', 'ZWWWX8BX', false, false, '2027-01-10 08:00:00+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 3, '+971550000002', NULL, NULL, 'Test Guard', NULL, NULL, 'en', 'shopper', 'E66N96EE', false, false, '2027-01-10 08:00:00+00', NULL),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 2, '+971550000001', NULL, NULL, 'Test Scout', NULL, NULL, 'en', 'shopper', 'STG8DTMN', true, false, '2027-01-10 08:00:00+00', NULL),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 4, '+971550000003', NULL, NULL, 'Test Queen', NULL, NULL, 'en', 'shopper', 'EPWM5Z5W', false, false, '2027-01-18 08:00:00+00', NULL),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', 5, NULL, NULL, NULL, NULL, NULL, NULL, 'en', 'shopper', NULL, false, false, '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00');
INSERT INTO addresses OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-513a-703b-9fb2-4c586a325df1', 1, NULL, 'dubai', 'Al Barsha', '23rd Street', 'Villa 7', '+971550000001', NULL, NULL, true),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-524b-71ed-9963-bb6a8bc74443', 2, NULL, 'dubai', 'Al Barsha', '23rd Street', 'Villa 7', '+971550000002', NULL, NULL, true),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53ba-748c-994f-d71a466ab731', 3, NULL, 'dubai', 'Al Barsha', '23rd Street', 'Villa 7', '+971550000003', NULL, NULL, true);
INSERT INTO campaigns OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-509f-75bc-98c4-b1a8689768e6', 1, 'Winter', 'الشتاء', 1.15, '2027-01-10 08:00:00+00', '2027-03-01 00:00:00+00', NULL, 1);
INSERT INTO card_payments VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-51cf-71ae-890b-b6e208d37fcc', 120.00, '4242', 'captured', true, false, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-524f-772f-ac7b-b83f855034f0', 1100.00, '4242', 'captured', true, false, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-52b0-762a-bfae-55c310d5f9d5', 49.00, '4242', 'captured', true, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5320-72ed-9f01-23d4cdfada03', 43.33, '4242', 'released', true, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53ec-704e-8502-9dc17036ecc1', 120.00, '4242', 'taken', true, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-5506-7559-a3b7-63c4e54f8e57', 35.00, '••••', 'released', true, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-55a2-7278-83da-44ef38afb397', 66.66, '4242', 'captured', true, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-55f5-7606-a03d-41d9fbdaba7a', 240.00, '4242', 'taken', true, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-563f-75c3-9fc8-483194986ffd', 133.32, '4242', 'authorised', false, false, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5622-705e-b0f2-9cf730a1784b', 33.33, '4242', 'released', true, false, NULL, NULL, '2027-01-18 08:00:00+00');
INSERT INTO card_actions OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-51fa-72bb-8ffd-4bf946cca79c', 1, '01a2ff15-51cf-71ae-890b-b6e208d37fcc', 'capture', 120.00, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5262-700c-a1d1-700ccdf032ec', 2, '01a2ff15-524f-772f-ac7b-b83f855034f0', 'capture', 1100.00, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-52c5-7737-8013-74d836a40fa4', 3, '01a2ff15-52b0-762a-bfae-55c310d5f9d5', 'capture', 49.00, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5301-732d-8264-2fd80ab7da27', 4, '01a2ff15-524f-772f-ac7b-b83f855034f0', 'refund', 433.38, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5334-746e-95ca-bdb4947196e7', 5, '01a2ff15-5320-72ed-9f01-23d4cdfada03', 'release', 43.33, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-5527-7445-9924-b4a294f4464b', 6, '01a2ff15-5506-7559-a3b7-63c4e54f8e57', 'release', 35.00, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-55c6-70ec-bc4b-3eeaf1bf3baf', 7, '01a2ff15-55a2-7278-83da-44ef38afb397', 'capture', 66.66, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5649-721a-812d-c796b1d841e1', 8, '01a2ff15-55f5-7606-a03d-41d9fbdaba7a', 'capture', 240.00, 'pending', 1, '2027-01-10 08:00:02+00', 'The acquirer did not answer.'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-566b-710b-97ac-b384fe8d07bf', 9, '01a2ff15-51cf-71ae-890b-b6e208d37fcc', 'refund', 120.00, 'pending', 1, '2027-01-10 08:00:02+00', 'The acquirer did not answer.'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-567f-708a-bf92-f1c13012e923', 10, '01a2ff15-5622-705e-b0f2-9cf730a1784b', 'release', 33.33, 'pending', 1, '2027-01-10 08:00:02+00', 'The acquirer did not answer.');
INSERT INTO categories VALUES
  ('01a2ff15-5066-771b-af74-513ce444c30d', NULL, '{01a2ff15-5066-771b-af74-513ce444c30d}', 'Category 01a2ff15-505f-74b2-b43c-f11add15680e', NULL, NULL, 1, '''01'' ''01a2ff15'' ''01a2ff15505f74b2b43cf11add15680e'' ''11'' ''15'' ''15505'' ''15680'' ''2'' ''43'' ''505'' ''505f'' ''74'' ''74b2'' ''a'' ''add'' ''b'' ''b43c'' ''c'' ''category'' ''cf'' ''e'' ''f'' ''f11add15680e'' ''ff''');
INSERT INTO products OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-5078-7198-a58f-4fa892c2c042', 1, '01a2ff15-5066-771b-af74-513ce444c30d', NULL, '00123', 'Kettle', 'غلاية', 'Saqr', 120.00, 985, '{}', true, false, 7, 2, DEFAULT, DEFAULT, '{01a2ff15-5066-771b-af74-513ce444c30d}', '00123', 'saqr', '''#'' ''#01a2ff15-5066-771b-af74-513ce444c30d'' ''kettle'' ''saqr'' ''غلايه''', '{2027-02-04}', '{150.00}', '{20}', '2027-02-04'),
  ('01a2ff15-5091-75e1-a320-85c319af6f39', 2, '01a2ff15-5066-771b-af74-513ce444c30d', NULL, 'H-1', 'Wireless Headphones', 'سماعات لاسلكية', 'Saqr', 33.33, 994, '{}', true, false, 0, 0, DEFAULT, DEFAULT, '{01a2ff15-5066-771b-af74-513ce444c30d}', 'H-1', 'saqr', '''#'' ''#01a2ff15-5066-771b-af74-513ce444c30d'' ''headphones'' ''saqr'' ''wireless'' ''سماعات'' ''لاسلكيه''', '{}', '{}', '{}', '1900-01-01');
INSERT INTO cart_items OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5091-75e1-a320-85c319af6f39', 14, 4);
INSERT INTO idempotency_keys VALUES
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 'xHIFSfTp7QIyvBvb_ojTbl9bY1opej112BQ9Ify1qZo', 'GO2oZNrMZiX61hwSYk2alBY-vs6aJD4czI61rZwmzQk', '{"points": 7100, "amountAed": "71.00", "balanceAed": "71.00", "clearedPoints": 97}');
INSERT INTO notifications OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 1, '01a2ff15-50eb-73df-baf9-944562f3bb7d', 'tier_rose', '{"tier": "guard"}', NULL, '01a2ff15-50e8-74d2-8c2e-7a90ab2a8398', false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 2, '01a2ff15-5159-7791-a717-ea452b67d34e', 'order_shipped', '{"orderNumber": 100001}', '01a2ff15-5146-762d-8fe9-1a33ff566360', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 3, '01a2ff15-5169-74d9-86a7-14024540e80d', 'order_delivered', '{"orderNumber": 100001}', '01a2ff15-5146-762d-8fe9-1a33ff566360', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 4, '01a2ff15-5197-7603-b6b6-b7fc6a4f34bc', 'return_approved', '{"orderNumber": 100001}', '01a2ff15-5146-762d-8fe9-1a33ff566360', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 5, '01a2ff15-51a5-7094-b5fc-b4a56cb6cf5c', 'return_refunded', '{"orderNumber": 100001}', '01a2ff15-5146-762d-8fe9-1a33ff566360', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 6, '01a2ff15-51f4-70a9-8ae7-2ee09ab9b636', 'order_paid', '{"orderNumber": 100002}', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 7, '01a2ff15-521c-76fe-8f0c-1e3b24c905e2', 'order_shipped', '{"orderNumber": 100002}', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 8, '01a2ff15-5228-73fd-a60d-248f36a31875', 'order_delivered', '{"orderNumber": 100002}', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 9, '01a2ff15-5261-77bd-abf1-343a9eb80e59', 'order_paid', '{"orderNumber": 100003}', '01a2ff15-5256-7416-a63b-a0faaa2d5801', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 10, '01a2ff15-526e-725f-a9ec-7c8819442383', 'order_shipped', '{"orderNumber": 100003}', '01a2ff15-5256-7416-a63b-a0faaa2d5801', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 11, '01a2ff15-5275-709a-be59-f3a97ba8b694', 'order_delivered', '{"orderNumber": 100003}', '01a2ff15-5256-7416-a63b-a0faaa2d5801', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 12, '01a2ff15-527a-70fb-91f1-a15bb69e49fe', 'referral_awarded', '{"points": 500}', NULL, '01a2ff15-5279-7257-a9b5-fd3cdcd5afa8', false, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 13, '01a2ff15-5285-7216-8442-aa0b585755d9', 'points_cleared', '{"points": 1897}', NULL, '01a2ff15-5257-72d3-a6fd-d7486320e27d', false, '2027-01-17 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 14, '01a2ff15-52c4-702f-aa05-dc00f4f53880', 'order_paid', '{"orderNumber": 100004}', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 15, '01a2ff15-52cf-73ac-aef0-857e547a1fb2', 'order_shipped', '{"orderNumber": 100004}', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 16, '01a2ff15-52d5-72be-bee2-89d98feec6b4', 'order_delivered', '{"orderNumber": 100004}', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 17, '01a2ff15-52ee-712f-807f-9af0208feab5', 'return_approved', '{"orderNumber": 100003}', '01a2ff15-5256-7416-a63b-a0faaa2d5801', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 18, '01a2ff15-52f9-745b-baf4-1eee6c8016c5', 'return_refunded', '{"orderNumber": 100003}', '01a2ff15-5256-7416-a63b-a0faaa2d5801', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 19, '01a2ff15-52fe-76ea-8efb-703db9a298f1', 'points_reversed', '{"points": 759}', NULL, '01a2ff15-52fc-7658-84b4-11a83738d4c1', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 20, '01a2ff15-5330-73d8-b5ea-f935151106e6', 'order_cancelled', '{"orderNumber": 100005}', '01a2ff15-5329-7571-a702-fe99e0e7bfd9', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 21, '01a2ff15-5364-7775-96bd-0c26eeee4698', 'tier_rose', '{"tier": "guard"}', NULL, '01a2ff15-535b-73be-9ac1-79c06481c309', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 22, '01a2ff15-537b-72bc-8997-f812efeed450', 'points_granted', '{"points": 5000}', NULL, '01a2ff15-5377-76d8-83f2-69a532be462d', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 23, '01a2ff15-5387-76bd-95e6-b0638083f71e', 'points_granted', '{"points": 5000}', NULL, '01a2ff15-5385-7473-adc7-028c6a1b6710', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 24, '01a2ff15-5391-74c5-98ea-2757b7c2a2cf', 'points_granted', '{"points": 5000}', NULL, '01a2ff15-538e-729a-9486-dfb9e01d58f7', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 25, '01a2ff15-5399-7038-adb0-c5ccf6bad2df', 'points_granted', '{"points": 5000}', NULL, '01a2ff15-5397-774a-8f46-834239b926b0', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 26, '01a2ff15-5399-7038-adb0-c91b0c8ec8f9', 'tier_rose', '{"tier": "queen"}', NULL, '01a2ff15-5397-774a-8f46-834239b926b0', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 27, '01a2ff15-53a2-725e-a371-4c556cc19dfc', 'points_granted', '{"points": 5000}', NULL, '01a2ff15-539f-7442-a24f-1742e682b815', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 28, '01a2ff15-53cb-747e-af1d-495c6867c802', 'order_shipped', '{"orderNumber": 100006}', '01a2ff15-53bf-7796-84ab-0b5742b79170', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 29, '01a2ff15-53d1-71d9-bdc6-0e88e784ea58', 'order_delivered', '{"orderNumber": 100006}', '01a2ff15-53bf-7796-84ab-0b5742b79170', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 30, '01a2ff15-545e-7744-9194-0d28451e86ef', 'withdrawal_approved', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-5451-71ee-914f-ceabf08fcbad"}', NULL, NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 31, '01a2ff15-5478-74a2-ab73-2ecda08398f3', 'withdrawal_approved', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-5469-7785-9dc2-e36f2a6063e7"}', NULL, NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 32, '01a2ff15-5487-743d-8c6a-f7249e19889c', 'withdrawal_paid', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-5469-7785-9dc2-e36f2a6063e7"}', NULL, NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 33, '01a2ff15-549b-732a-9725-f6cadf5d6c51', 'withdrawal_rejected', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-548e-752c-97f1-07345939b70a"}', NULL, NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 36, '01a2ff15-558f-7588-bd70-d3413853acc9', 'order_shipped', '{"orderNumber": 100009}', '01a2ff15-5583-7003-9704-d1c5968dd2e8', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 37, '01a2ff15-55c6-70ec-bc4b-39c5c6b361b8', 'order_paid', '{"orderNumber": 100010}', '01a2ff15-55b3-715b-8616-2e2b858f613e', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 38, '01a2ff15-55e4-777e-87a0-d148b60db2de', 'return_approved', '{"orderNumber": 100003}', '01a2ff15-5256-7416-a63b-a0faaa2d5801', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 39, '01a2ff15-5648-760b-9adc-6693ac5c84fa', 'order_paid', '{"orderNumber": 100011}', '01a2ff15-5604-7048-9ffb-a9025496607b', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 40, '01a2ff15-5656-74b9-bd9a-cac52d905d27', 'return_approved', '{"orderNumber": 100002}', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 41, '01a2ff15-5663-715c-8150-5b850852605e', 'return_refunded', '{"orderNumber": 100002}', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', NULL, false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 42, '01a2ff15-5669-72a9-9982-cc0832d40a82', 'points_reversed', '{"points": 50}', NULL, '01a2ff15-5668-7467-bc8c-816b4b6c40a3', false, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 43, '01a2ff15-567c-730e-bc0a-0648f1d41bdc', 'order_cancelled', '{"orderNumber": 100012}', '01a2ff15-562e-7314-9282-e38089ce6b02', NULL, false, '2027-01-18 08:00:00+00');
INSERT INTO orders OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5146-762d-8fe9-1a33ff566360', 100001, 'delivered', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000001", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 2, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}, {"qty": 3, "title": "Wireless Headphones", "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39", "unitPrice": "33.33", "refundedQty": 1, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 339.99, 85.00, 0.00, 0.00, 254.99, true, 'cod', NULL, 'scout', 1.00, 293, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-10T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-10T08:00:00.000Z", "status": "delivered"}]', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', 100004, 'delivered', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000002", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 1, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 120.00, 0.00, 0.00, 71.00, 49.00, false, 'card', '01a2ff15-52b0-762a-bfae-55c310d5f9d5', 'guard', 1.50, 84, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "paid"}, {"at": "2027-01-18T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-18T08:00:00.000Z", "status": "delivered"}]', '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5256-7416-a63b-a0faaa2d5801', 100003, 'delivered', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000002", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 10, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 4, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 1200.00, 100.00, 0.00, 0.00, 1100.00, true, 'card', '01a2ff15-524f-772f-ac7b-b83f855034f0', 'guard', 1.50, 1897, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-10T08:00:00.000Z", "status": "paid"}, {"at": "2027-01-10T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-10T08:00:00.000Z", "status": "delivered"}]', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5329-7571-a702-fe99e0e7bfd9', 100005, 'cancelled', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000002", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 1, "title": "Wireless Headphones", "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39", "unitPrice": "33.33", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 33.33, 0.00, 10.00, 0.00, 43.33, false, 'card', '01a2ff15-5320-72ed-9f01-23d4cdfada03', 'guard', 1.50, 57, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "cancelled"}]', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53bf-7796-84ab-0b5742b79170', 100006, 'delivered', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000003", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 3, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 360.00, 90.00, 0.00, 0.00, 270.00, true, 'cod', NULL, 'queen', 2.00, 621, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-18T08:00:00.000Z", "status": "delivered"}]', '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53f2-7538-99f0-0f25c09a9aa5', 100007, 'placed', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000003", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 1, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 120.00, 0.00, 0.00, 0.00, 120.00, false, 'card', '01a2ff15-53ec-704e-8502-9dc17036ecc1', 'queen', 2.00, 276, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}]', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-5511-7487-94ea-d567fa802328', 100008, 'cancelled', NULL, NULL, '[{"qty": 1, "title": "Wireless Headphones", "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39", "unitPrice": "33.33", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 33.33, 8.33, 10.00, 0.00, 35.00, true, 'card', '01a2ff15-5506-7559-a3b7-63c4e54f8e57', 'guard', 1.50, 43, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "cancelled"}]', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', 100002, 'returned', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000001", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 1, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 1, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 120.00, 0.00, 0.00, 0.00, 120.00, false, 'card', '01a2ff15-51cf-71ae-890b-b6e208d37fcc', 'scout', 1.00, 138, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-10T08:00:00.000Z", "status": "paid"}, {"at": "2027-01-10T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-10T08:00:00.000Z", "status": "delivered"}, {"at": "2027-01-18T08:00:00.000Z", "status": "returned"}]', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5583-7003-9704-d1c5968dd2e8', 100009, 'shipped', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000001", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 2, "title": "Wireless Headphones", "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39", "unitPrice": "33.33", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 66.66, 0.00, 10.00, 0.00, 76.66, false, 'cod', NULL, 'scout', 1.00, 76, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "shipped"}]', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-55b3-715b-8616-2e2b858f613e', 100010, 'paid', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000002", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 2, "title": "Wireless Headphones", "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39", "unitPrice": "33.33", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 66.66, 0.00, 0.00, 0.00, 66.66, false, 'card', '01a2ff15-55a2-7278-83da-44ef38afb397', 'guard', 1.50, 114, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "paid"}]', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5604-7048-9ffb-a9025496607b', 100011, 'paid', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000002", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 2, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042", "unitPrice": "120.00", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 240.00, 0.00, 0.00, 0.00, 240.00, false, 'card', '01a2ff15-55f5-7606-a03d-41d9fbdaba7a', 'guard', 1.50, 414, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "paid"}]', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-562e-7314-9282-e38089ce6b02', 100012, 'cancelled', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000003", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 1, "title": "Wireless Headphones", "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39", "unitPrice": "33.33", "refundedQty": 0, "campaignName": "Winter", "campaignNameAr": "الشتاء", "campaignMultiplier": 1.15}]', 33.33, 0.00, 0.00, 0.00, 33.33, false, 'card', '01a2ff15-5622-705e-b0f2-9cf730a1784b', 'queen', 2.00, 76, '[{"at": "2027-01-18T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-18T08:00:00.000Z", "status": "cancelled"}]', NULL, '2027-01-18 08:00:00+00');
INSERT INTO point_entries OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-50bf-764a-bfa0-ea53886efd35', 1, 'install', 100, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-50c4-75bb-81cd-32fe0a724bf7', 2, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-50e8-74d2-8c2e-7a90ab2a8398', 3, 'signup', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'signup', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-50ec-7398-bb5b-81f18f86ae44', 4, 'install', 100, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-50ee-71af-9b1a-5bb56c26ac37', 5, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-510a-7622-a3fa-b23600874bb2', 6, 'follow', 100, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'follow', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-51df-732b-920b-5fa63ed814bb', 11, 'order', 138, 1.00, '01a2ff15-51de-77d8-96bc-796a1dad4ae9', 'void', '2027-01-24 08:00:00+00', NULL, '{"orderNumber": 100002}', NULL, NULL, 'items_returned', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-517a-77ef-9378-e3154094f403', 8, 'review', 50, 1.00, '01a2ff15-5146-762d-8fe9-1a33ff566360', 'cleared', '2027-01-10 08:00:00+00', NULL, '{"titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042"}', 'review:01a2ff15-5146-762d-8fe9-1a33ff566360:01a2ff15-5078-7198-a58f-4fa892c2c042', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5149-7305-81cc-73c267bbcd50', 7, 'order', 293, 1.00, '01a2ff15-5146-762d-8fe9-1a33ff566360', 'void', '2027-01-24 08:00:00+00', NULL, '{"orderNumber": 100001}', NULL, NULL, 'items_returned', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-51aa-7404-904a-41c3bb7547c9', 9, 'order', 264, 1.00, '01a2ff15-5146-762d-8fe9-1a33ff566360', 'pending', '2027-01-24 08:00:00+00', 'kept_after_return', '{"orderNumber": 100001, "refundedQtys": [0, 1]}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5237-756f-a0fe-146ace02f80a', 12, 'review', 50, 1.00, '01a2ff15-51de-77d8-96bc-796a1dad4ae9', 'cleared', '2027-01-10 08:00:00+00', NULL, '{"titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042"}', 'review:01a2ff15-51de-77d8-96bc-796a1dad4ae9:01a2ff15-5078-7198-a58f-4fa892c2c042', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5279-7257-a9b5-fd3cdcd5afa8', 14, 'referral', 500, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'referral:01a2ff15-50e0-70cc-89b8-85059691519a', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5257-72d3-a6fd-d7486320e27d', 13, 'order', 1897, 1.50, '01a2ff15-5256-7416-a63b-a0faaa2d5801', 'cleared', '2027-01-17 08:00:00+00', NULL, '{"orderNumber": 100003}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-528f-758e-91b9-26d9de6979a6', 15, 'redeem', -7100, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'converted', '{"amountAed": "71.00"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-52bc-7625-8c5f-abc2b84101dd', 16, 'order', 84, 1.50, '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', 'pending', '2027-01-25 08:00:00+00', NULL, '{"orderNumber": 100004}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-52fc-7658-84b4-11a83738d4c1', 17, 'reversal', -759, 1.50, '01a2ff15-5256-7416-a63b-a0faaa2d5801', 'cleared', '2027-01-18 08:00:00+00', 'items_returned', '{"orderNumber": 100003, "refundedQtys": [4], "reversedType": "order"}', NULL, '01a2ff15-5257-72d3-a6fd-d7486320e27d', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5300-71e9-b6ab-4fc4705d5723', 18, 'redeem', 662, 1.00, '01a2ff15-5256-7416-a63b-a0faaa2d5801', 'cleared', '2027-01-18 08:00:00+00', 'shortfall', '{"amountAed": "6.62", "fromWalletAed": "0.00"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-532b-7159-80a4-f60ded16b7f9', 20, 'order', 57, 1.50, '01a2ff15-5329-7571-a702-fe99e0e7bfd9', 'void', NULL, NULL, '{"orderNumber": 100005}', NULL, NULL, 'order_cancelled', '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-535b-73be-9ac1-79c06481c309', 21, 'signup', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', NULL, '{}', 'signup', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5365-7025-afd2-e55fbc61a4ee', 22, 'install', 100, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5368-713d-8177-b5879363ee02', 23, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5377-76d8-83f2-69a532be462d', 24, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5385-7473-adc7-028c6a1b6710', 25, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-538e-729a-9486-dfb9e01d58f7', 26, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5397-774a-8f46-834239b926b0', 27, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-539f-7442-a24f-1742e682b815', 28, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53c0-7406-90ef-b61d9fbb4a21', 29, 'order', 621, 2.00, '01a2ff15-53bf-7796-84ab-0b5742b79170', 'pending', '2027-01-21 08:00:00+00', NULL, '{"orderNumber": 100006}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53f2-7538-99f0-129f4c399546', 30, 'order', 276, 2.00, '01a2ff15-53f2-7538-99f0-0f25c09a9aa5', 'pending', NULL, NULL, '{"orderNumber": 100007}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5400-71ac-ad16-7f10cef39926', 31, 'withdraw', -6000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'withdrawal_requested', '{"amountAed": "60.00", "withdrawalId": "01a2ff15-53ff-75a7-a234-2392c3d5569b"}', 'withdrawal_requested:01a2ff15-53ff-75a7-a234-2392c3d5569b', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5452-72cc-85a3-e7c9eeed26a2', 32, 'withdraw', -5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'withdrawal_requested', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-5451-71ee-914f-ceabf08fcbad"}', 'withdrawal_requested:01a2ff15-5451-71ee-914f-ceabf08fcbad', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-546a-720b-bbca-d433cc6ad281', 33, 'withdraw', -5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'withdrawal_requested', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-5469-7785-9dc2-e36f2a6063e7"}', 'withdrawal_requested:01a2ff15-5469-7785-9dc2-e36f2a6063e7', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-548f-74b7-a8a4-5a74f6687379', 34, 'withdraw', -5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'withdrawal_requested', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-548e-752c-97f1-07345939b70a"}', 'withdrawal_requested:01a2ff15-548e-752c-97f1-07345939b70a', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-549a-711a-8b42-154dfed46a9a', 35, 'withdraw', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'withdrawal_rejected', '{"amountAed": "50.00", "withdrawalId": "01a2ff15-548e-752c-97f1-07345939b70a"}', 'withdrawal_rejected:01a2ff15-548e-752c-97f1-07345939b70a', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-54c4-708e-a269-b7643e662646', 36, 'signup', 5000, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', NULL, '{}', 'signup', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-54c7-701d-856c-b9657a3b4422', 37, 'install', 100, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-54c8-725d-94c7-d37c738dd686', 38, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-5512-750d-a442-210fc76c8d12', 39, 'order', 43, 1.50, '01a2ff15-5511-7487-94ea-d567fa802328', 'void', NULL, NULL, '{"orderNumber": 100008}', NULL, NULL, 'order_cancelled', '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '01a2ff15-5553-73fa-b00f-c6d4ebcc7913', 40, 'redeem', -5300, 1.00, NULL, 'cleared', '2027-01-18 08:00:00+00', 'account_closed', '{}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5584-75fb-bbef-7476ff23b52a', 41, 'order', 76, 1.00, '01a2ff15-5583-7003-9704-d1c5968dd2e8', 'pending', NULL, NULL, '{"orderNumber": 100009}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-55b4-75b9-9fdc-736a60fc7628', 42, 'order', 114, 1.50, '01a2ff15-55b3-715b-8616-2e2b858f613e', 'pending', NULL, NULL, '{"orderNumber": 100010}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-5605-76c2-869c-b89f34e4e170', 43, 'order', 414, 1.50, '01a2ff15-5604-7048-9ffb-a9025496607b', 'pending', NULL, NULL, '{"orderNumber": 100011}', NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5668-7467-bc8c-816b4b6c40a3', 45, 'reversal', -50, 1.00, '01a2ff15-51de-77d8-96bc-796a1dad4ae9', 'cleared', '2027-01-18 08:00:00+00', 'reviewed_item_returned', '{"reversedType": "review"}', 'reversal:01a2ff15-5237-756f-a0fe-146ace02f80a', '01a2ff15-5237-756f-a0fe-146ace02f80a', NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-562f-725d-b1f3-3e7ccce40b90', 44, 'order', 76, 2.00, '01a2ff15-562e-7314-9282-e38089ce6b02', 'void', NULL, NULL, '{"orderNumber": 100012}', NULL, NULL, 'order_cancelled', '2027-01-18 08:00:00+00');
INSERT INTO point_months VALUES
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '2027-01', 6438),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '2027-01', 30300),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', '2027-01', 5300),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '2027-01', 950);
INSERT INTO product_details VALUES
  ('01a2ff15-5078-7198-a58f-4fa892c2c042', 'Steel, 1.7 L', NULL, '[{"id": "01a2ff15-507b-72e8-bce2-85a4f252d8c1", "priceAed": "150.00", "checkedAt": "2027-01-05", "sourceName": "Souq One"}]'),
  ('01a2ff15-5091-75e1-a320-85c319af6f39', NULL, NULL, '[]');
INSERT INTO product_words VALUES
  (2, -19, '#', 33.33, 0.00, 'saqr'),
  (2, -19, '#01a2ff15-5066-771b-af74-513ce444c30d', 33.33, 0.00, 'saqr'),
  (2, -19, 'headphones', 33.33, 0.00, 'saqr'),
  (2, -19, 'saqr', 33.33, 0.00, 'saqr'),
  (2, -19, 'wireless', 33.33, 0.00, 'saqr'),
  (2, -19, 'سماعات', 33.33, 0.00, 'saqr'),
  (2, -19, 'لاسلكيه', 33.33, 0.00, 'saqr'),
  (1, -6, '#', 120.00, 3.50, 'saqr'),
  (1, -6, '#01a2ff15-5066-771b-af74-513ce444c30d', 120.00, 3.50, 'saqr'),
  (1, -6, 'kettle', 120.00, 3.50, 'saqr'),
  (1, -6, 'saqr', 120.00, 3.50, 'saqr'),
  (1, -6, 'غلايه', 120.00, 3.50, 'saqr');
INSERT INTO referrals OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-50e5-723e-904a-eb07167f925f', 1, '01a2ff15-50ba-75bc-9f42-57c6e99d2949', 'awarded', '01a2ff15-5256-7416-a63b-a0faaa2d5801', '2027-01-10 08:00:00+00');
INSERT INTO retired_phones VALUES
  ('9aW2PLLfiEl32WHRduQPA_JZWbddVL8KB3ZJli7daTA');
INSERT INTO return_requests OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-518a-70ea-b4c4-f80c88b7822b', 1, '01a2ff15-5146-762d-8fe9-1a33ff566360', 'refunded', '[{"qty": 1, "imageId": null, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "productId": "01a2ff15-5091-75e1-a320-85c319af6f39"}]', 'Not what I expected', '{}', NULL, false, NULL, 25.00, 0.00, 0.00, 0.00, 29, '2027-01-10 08:00:00+00', 10, 2, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-52e5-77f8-9ad2-8f618304e078', 2, '01a2ff15-5256-7416-a63b-a0faaa2d5801', 'refunded', '[{"qty": 4, "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042"}]', 'Not what I expected', '{}', NULL, false, NULL, 440.00, 0.00, 6.62, 433.38, 759, '2027-01-18 08:00:00+00', 19, 5, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53fa-74d8-a2c0-bff5d68d76b3', 3, '01a2ff15-53bf-7796-84ab-0b5742b79170', 'requested', '[{"qty": 2, "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042"}]', 'Not what I expected', '{}', 'AE070331234567890123456', true, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', '01a2ff15-55dc-746f-8926-1a1f1f359b01', 4, '01a2ff15-5256-7416-a63b-a0faaa2d5801', 'approved', '[{"qty": 1, "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042"}]', 'Not what I expected', '{}', NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-18 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5610-77e9-b410-fa9f3927e6d0', 5, '01a2ff15-51de-77d8-96bc-796a1dad4ae9', 'refunded', '[{"qty": 1, "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2ff15-5078-7198-a58f-4fa892c2c042"}]', 'Not what I expected', '{}', NULL, false, NULL, 120.00, 0.00, 0.00, 120.00, 188, '2027-01-18 08:00:00+00', 46, 6, '2027-01-18 08:00:00+00');
INSERT INTO reviews OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5177-7208-b9a8-02479fa57f95', 1, '01a2ff15-5146-762d-8fe9-1a33ff566360', '01a2ff15-5078-7198-a58f-4fa892c2c042', 5, 'Boils fast', '{}', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', '01a2ff15-5235-7532-b024-524d2b6d8ab6', 2, '01a2ff15-51de-77d8-96bc-796a1dad4ae9', '01a2ff15-5078-7198-a58f-4fa892c2c042', 2, NULL, '{}', '2027-01-10 08:00:00+00');
INSERT INTO reward_accounts VALUES
  ('01a2ff15-4ff2-770a-be53-b6a0e289b254', 'scout', 0, 0, 0, NULL, NULL, false),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', 'guard', 5300, 0, 0, NULL, NULL, true),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 'guard', 6438, 0, 612, '2027-01-25 08:00:00+00', NULL, false),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 'scout', 950, 950, 340, '2027-01-24 08:00:00+00', NULL, false),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 'queen', 30300, 14300, 897, '2027-01-21 08:00:00+00', NULL, false);
INSERT INTO search_spellings VALUES
  ('catego', 'category'),
  ('atego', 'category'),
  ('ctego', 'category'),
  ('caego', 'category'),
  ('catgo', 'category'),
  ('cateo', 'category'),
  ('categ', 'category'),
  ('add', 'add'),
  ('dd', 'add'),
  ('ad', 'add'),
  ('kettle', 'kettle'),
  ('ettle', 'kettle'),
  ('kttle', 'kettle'),
  ('ketle', 'kettle'),
  ('kette', 'kettle'),
  ('kettl', 'kettle'),
  ('غلايه', 'غلايه'),
  ('لايه', 'غلايه'),
  ('غايه', 'غلايه'),
  ('غليه', 'غلايه'),
  ('غلاه', 'غلايه'),
  ('غلاي', 'غلايه'),
  ('saqr', 'saqr'),
  ('aqr', 'saqr'),
  ('sqr', 'saqr'),
  ('sar', 'saqr'),
  ('saq', 'saqr'),
  ('wirele', 'wireless'),
  ('irele', 'wireless'),
  ('wrele', 'wireless'),
  ('wiele', 'wireless'),
  ('wirle', 'wireless'),
  ('wiree', 'wireless'),
  ('wirel', 'wireless'),
  ('headph', 'headphones'),
  ('eadph', 'headphones'),
  ('hadph', 'headphones'),
  ('hedph', 'headphones'),
  ('heaph', 'headphones'),
  ('headh', 'headphones'),
  ('headp', 'headphones'),
  ('سماعات', 'سماعات'),
  ('ماعات', 'سماعات'),
  ('ساعات', 'سماعات'),
  ('سمعات', 'سماعات'),
  ('سماات', 'سماعات'),
  ('سماعت', 'سماعات'),
  ('سماعا', 'سماعات'),
  ('لاسلكي', 'لاسلكيه'),
  ('اسلكي', 'لاسلكيه'),
  ('لسلكي', 'لاسلكيه'),
  ('لالكي', 'لاسلكيه'),
  ('لاسكي', 'لاسلكيه'),
  ('لاسلي', 'لاسلكيه'),
  ('لاسلك', 'لاسلكيه');
INSERT INTO search_words VALUES
  ('kettle', 1),
  ('غلايه', 1),
  ('wireless', 1),
  ('headphones', 1),
  ('سماعات', 1),
  ('لاسلكيه', 1),
  ('saqr', 2),
  ('#01a2ff15-5066-771b-af74-513ce444c30d', 2),
  ('#', 2);
INSERT INTO seller_applications OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-542b-71f9-9334-14a1820cbbe2', 1, 'Falaj Trading EPWM5Z5W', 'CN1234567', '{01a2ff15-5066-771b-af74-513ce444c30d}', '+971550000003', 'new', NULL, '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00');
INSERT INTO sessions VALUES
  ('3_CkRa1Ma_w3ehBHrwh4sSin6sHGDwx0QqZ80HWgLCs', '01a2ff15-4ff2-770a-be53-b6a0e289b254', '2027-03-11 08:00:00+00'),
  ('dqYCFdQQOXHK3DqJ6eJrp2py9qUFBTl-ZOyY9tnmJeE', '01a2ff15-50ba-75bc-9f42-57c6e99d2949', '2027-03-11 08:00:00+00'),
  ('hzI-M-ONk23plYnO0bw_frpDh6AvMUtVDYg4roianUg', '01a2ff15-50e0-70cc-89b8-85059691519a', '2027-03-11 08:00:00+00'),
  ('JGqWdsg7cveAArDecUbhw6_HMo_PbeAAOz7m9hGsfhQ', '01a2ff15-5351-7618-8698-c202858c18d4', '2027-03-11 08:00:00+00');
INSERT INTO settings VALUES
  (true, '2199-01-01 00:00:00+00', NULL);
INSERT INTO sign_in_codes OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-501e-73ec-a184-700d72391da9', 1, '4rEk278NQxYKZvkC7ogaH_WLyT2XeAsn32-nXxtqxYY', 'sViH7s7RdBEsJQPjEyFA2XEu1dXeOpnLXPB9RZ_GJFU', '1IpxeKEQfkCV-iPNtyA-sAVdujD5Oel8VhARAKyCvaY', 0, true, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50af-7449-8b03-7e2cf0683c08', 2, '_QudVB2J896f2a-zlp7Oyco0oOfZfwhJsLKwwweuBB8', 'sViH7s7RdBEsJQPjEyFA2XEu1dXeOpnLXPB9RZ_GJFU', 'h2OHHtkOWEYosERzgyG1nLTDoOrU9sl0qdm2orMfv4Y', 0, true, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50d8-76da-8ef5-bf27e8e5670f', 3, 'P4IZbJUM28FmGztJ7ccgnbxjM1CckOdMeBMMdl0GRa4', 'sViH7s7RdBEsJQPjEyFA2XEu1dXeOpnLXPB9RZ_GJFU', 'I2U3CjD30ZjndsK2khnuNUUO8zMADdUQ7FmE8LWuOz8', 0, true, '2027-01-10 08:00:00+00'),
  ('01a2ff15-5342-76db-9a8e-cdc207460791', 4, '37SIfX0phbaBkGXppoPBvvCsXYi7NlBo-LitWeB_vYA', 'sViH7s7RdBEsJQPjEyFA2XEu1dXeOpnLXPB9RZ_GJFU', 'yPLCxP8o5UeRE_8nbl1BUPPGmSrTZoKJp5l4fMVRNhM', 0, true, '2027-01-10 08:00:00+00'),
  ('01a2ff15-54a7-7252-ab62-03e01ae17cd9', 5, 'HHAK-8M02Pk55-laMArmMgIhBfJhcsEaxXO4bFv7AcY', 'sViH7s7RdBEsJQPjEyFA2XEu1dXeOpnLXPB9RZ_GJFU', 'h5JKLCGtKAiylGBGf31pszjaf9RMlLqr9uoojRDlalI', 0, true, '2027-01-10 08:00:00+00');
INSERT INTO staff_actions OVERRIDING SYSTEM VALUE VALUES
  (1, '01a2ff15-5059-74f7-90b6-f4d8cd79392f', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'settings_changed', NULL, '{"launchPeriodEndsAt": "2199-01-01T00:00:00.000Z"}', '2027-01-10 08:00:00+00'),
  (2, '01a2ff15-506b-718a-b271-e4dead88371f', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'category_created', '01a2ff15-5066-771b-af74-513ce444c30d', '{"nameEn": "Category 01a2ff15-505f-74b2-b43c-f11add15680e"}', '2027-01-10 08:00:00+00'),
  (3, '01a2ff15-508a-7037-8f3f-dc8a86f16db6', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'product_created', '01a2ff15-5078-7198-a58f-4fa892c2c042', '{"sku": "00123", "brand": "Saqr", "stock": 1000, "descEn": "Steel, 1.7 L", "titleAr": "غلاية", "titleEn": "Kettle", "priceAed": "120.00", "categoryId": "01a2ff15-5066-771b-af74-513ce444c30d", "referencePrices": [{"priceAed": "150.00", "checkedAt": "2027-01-05", "sourceName": "Souq One"}]}', '2027-01-10 08:00:00+00'),
  (4, '01a2ff15-5097-745e-8012-43aa80f7372b', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'product_created', '01a2ff15-5091-75e1-a320-85c319af6f39', '{"sku": "H-1", "brand": "Saqr", "stock": 1000, "titleAr": "سماعات لاسلكية", "titleEn": "Wireless Headphones", "priceAed": "33.33", "categoryId": "01a2ff15-5066-771b-af74-513ce444c30d"}', '2027-01-10 08:00:00+00'),
  (5, '01a2ff15-50a2-72bd-a535-61adbcee2747', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'campaign_created', '01a2ff15-509f-75bc-98c4-b1a8689768e6', '{"name": "Winter", "endsAt": "2027-03-01T00:00:00.000Z", "nameAr": "الشتاء", "startsAt": "2027-01-10T08:00:00.000Z", "bonusMultiplier": 1.15}', '2027-01-10 08:00:00+00'),
  (6, '01a2ff15-515c-779c-a63d-d6aa5838ca0a', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5146-762d-8fe9-1a33ff566360', '{"status": "shipped", "orderNumber": 100001}', '2027-01-10 08:00:00+00'),
  (7, '01a2ff15-516f-77e9-9810-5ca86dbad27a', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5146-762d-8fe9-1a33ff566360', '{"status": "delivered", "orderNumber": 100001}', '2027-01-10 08:00:00+00'),
  (8, '01a2ff15-5199-7715-9bcd-604ebe80fac3', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-518a-70ea-b4c4-f80c88b7822b', '{"unfit": [], "status": "approved"}', '2027-01-10 08:00:00+00'),
  (9, '01a2ff15-51b5-745e-ab2a-65b572b57d93', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-518a-70ea-b4c4-f80c88b7822b', '{"unfit": [], "status": "refunded"}', '2027-01-10 08:00:00+00'),
  (10, '01a2ff15-51fd-716c-b3f9-b864a124ff50', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', '{"status": "paid", "orderNumber": 100002}', '2027-01-10 08:00:00+00'),
  (11, '01a2ff15-521e-753d-9873-654b9edf7c2f', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', '{"status": "shipped", "orderNumber": 100002}', '2027-01-10 08:00:00+00'),
  (12, '01a2ff15-522e-77ee-a5a0-f6b2a17343cb', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-51de-77d8-96bc-796a1dad4ae9', '{"status": "delivered", "orderNumber": 100002}', '2027-01-10 08:00:00+00'),
  (13, '01a2ff15-5264-76ef-b5eb-e3c19cd5c184', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5256-7416-a63b-a0faaa2d5801', '{"status": "paid", "orderNumber": 100003}', '2027-01-10 08:00:00+00'),
  (14, '01a2ff15-526f-7429-ba60-4b1196bf4c68', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5256-7416-a63b-a0faaa2d5801', '{"status": "shipped", "orderNumber": 100003}', '2027-01-10 08:00:00+00'),
  (15, '01a2ff15-527b-7778-bcb9-4cf3be83484d', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5256-7416-a63b-a0faaa2d5801', '{"status": "delivered", "orderNumber": 100003}', '2027-01-10 08:00:00+00'),
  (16, '01a2ff15-52c7-771d-b26e-6018c2fbd51a', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', '{"status": "paid", "orderNumber": 100004}', '2027-01-18 08:00:00+00'),
  (17, '01a2ff15-52d0-7489-a82b-e4e0afdcef09', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', '{"status": "shipped", "orderNumber": 100004}', '2027-01-18 08:00:00+00'),
  (18, '01a2ff15-52d8-7500-ac97-ed68d48aa1f5', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', '{"status": "delivered", "orderNumber": 100004}', '2027-01-18 08:00:00+00'),
  (19, '01a2ff15-52f0-74bc-8329-8cb4a4773126', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-52e5-77f8-9ad2-8f618304e078', '{"unfit": [], "status": "approved"}', '2027-01-18 08:00:00+00'),
  (20, '01a2ff15-5304-77ea-b79b-b00237530fba', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-52e5-77f8-9ad2-8f618304e078', '{"unfit": [], "status": "refunded"}', '2027-01-18 08:00:00+00'),
  (21, '01a2ff15-537d-722c-8c58-a3c2e9623a1d', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'points_granted', '01a2ff15-5351-7618-8698-c202858c18d4', '{"points": 5000, "reason": "Goodwill"}', '2027-01-18 08:00:00+00'),
  (22, '01a2ff15-5388-7548-b807-8e07983d9120', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'points_granted', '01a2ff15-5351-7618-8698-c202858c18d4', '{"points": 5000, "reason": "Goodwill"}', '2027-01-18 08:00:00+00'),
  (23, '01a2ff15-5392-7339-8c25-cbcbc0b22214', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'points_granted', '01a2ff15-5351-7618-8698-c202858c18d4', '{"points": 5000, "reason": "Goodwill"}', '2027-01-18 08:00:00+00'),
  (24, '01a2ff15-539a-70d9-a96c-51f36656252a', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'points_granted', '01a2ff15-5351-7618-8698-c202858c18d4', '{"points": 5000, "reason": "Goodwill"}', '2027-01-18 08:00:00+00'),
  (25, '01a2ff15-53a3-76eb-acaa-9a948d0b6f7f', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'points_granted', '01a2ff15-5351-7618-8698-c202858c18d4', '{"points": 5000, "reason": "Goodwill"}', '2027-01-18 08:00:00+00'),
  (26, '01a2ff15-53cc-739b-879c-639baa63a0aa', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-53bf-7796-84ab-0b5742b79170', '{"status": "shipped", "orderNumber": 100006}', '2027-01-18 08:00:00+00'),
  (27, '01a2ff15-53d8-778b-9673-952c79705cbb', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-53bf-7796-84ab-0b5742b79170', '{"status": "delivered", "orderNumber": 100006}', '2027-01-18 08:00:00+00'),
  (28, '01a2ff15-5463-71d9-af86-b2e936f0e763', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'withdrawal_status', '01a2ff15-5451-71ee-914f-ceabf08fcbad', '{"status": "approved"}', '2027-01-18 08:00:00+00'),
  (29, '01a2ff15-547a-7066-b413-3e4d6961b9ff', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'withdrawal_status', '01a2ff15-5469-7785-9dc2-e36f2a6063e7', '{"status": "approved"}', '2027-01-18 08:00:00+00'),
  (30, '01a2ff15-5489-71d1-a733-e65f36695535', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'withdrawal_status', '01a2ff15-5469-7785-9dc2-e36f2a6063e7', '{"status": "paid"}', '2027-01-18 08:00:00+00'),
  (31, '01a2ff15-549e-73e0-823b-b144eda4b6a1', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'withdrawal_status', '01a2ff15-548e-752c-97f1-07345939b70a', '{"status": "rejected"}', '2027-01-18 08:00:00+00'),
  (32, '01a2ff15-5590-724d-aebd-a305a3d69383', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5583-7003-9704-d1c5968dd2e8', '{"status": "shipped", "orderNumber": 100009}', '2027-01-18 08:00:00+00'),
  (33, '01a2ff15-55c7-740b-b88e-06ccfba70df0', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-55b3-715b-8616-2e2b858f613e', '{"status": "paid", "orderNumber": 100010}', '2027-01-18 08:00:00+00'),
  (34, '01a2ff15-55e5-7171-851d-8b5f119dafc7', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-55dc-746f-8926-1a1f1f359b01', '{"unfit": [], "status": "approved"}', '2027-01-18 08:00:00+00'),
  (35, '01a2ff15-564a-770f-a322-16881a04aaa2', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'order_status', '01a2ff15-5604-7048-9ffb-a9025496607b', '{"status": "paid", "orderNumber": 100011}', '2027-01-18 08:00:00+00'),
  (36, '01a2ff15-5657-72ba-823c-badb4e5fa03a', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-5610-77e9-b410-fa9f3927e6d0', '{"unfit": [], "status": "approved"}', '2027-01-18 08:00:00+00'),
  (37, '01a2ff15-566d-76ae-96e7-dc6368c23fa8', '01a2ff15-4ff2-770a-be53-b6a0e289b254', 'return_status', '01a2ff15-5610-77e9-b410-fa9f3927e6d0', '{"unfit": [], "status": "refunded"}', '2027-01-18 08:00:00+00');
INSERT INTO tickets OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-540e-753e-a250-041eb2f1de38', 1001, 2, '01a2ff15-53bf-7796-84ab-0b5742b79170', 'order', 'open', 'Where is my parcel?', '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00');
INSERT INTO ticket_messages OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-540e-753e-a250-041eb2f1de38', 1, '01a2ff15-5410-772e-90c3-02ff103c8f8d', false, 'Where is my parcel?', NULL, '2027-01-18 08:00:00+00');
INSERT INTO tier_changes OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-4ff2-770a-be53-b6a0e289b254', 1, '01a2ff15-4ff9-72c3-a820-86bd4185c421', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 2, '01a2ff15-50bd-770e-98da-8808bbe3b92c', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 3, '01a2ff15-50e4-777b-9f30-d0f736d367d5', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 4, '01a2ff15-50e9-7683-90e0-85d12edd488b', 'scout', 'guard', 'signup', '01a2ff15-50e8-74d2-8c2e-7a90ab2a8398', 5000, '2027-01-10 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 5, '01a2ff15-5357-77c8-b2cb-e962d13747ea', NULL, 'scout', 'joined', NULL, 0, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 6, '01a2ff15-535f-75d9-80cb-6cc411a88121', 'scout', 'guard', 'signup', '01a2ff15-535b-73be-9ac1-79c06481c309', 5000, '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 7, '01a2ff15-5398-712b-aa89-a13c279944fc', 'guard', 'queen', 'campaign', '01a2ff15-5397-774a-8f46-834239b926b0', 25300, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', 8, '01a2ff15-54c2-7719-8405-8b5c689a93ec', NULL, 'scout', 'joined', NULL, 0, '2027-01-18 08:00:00+00'),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', 9, '01a2ff15-54c5-710c-8542-656617a44cfa', 'scout', 'guard', 'signup', '01a2ff15-54c4-708e-a269-b7643e662646', 5000, '2027-01-18 08:00:00+00');
INSERT INTO wallet_transactions OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 1, '01a2ff15-51ac-7068-ae15-de5bf8db71df', 25.00, 'refund', '01a2ff15-5146-762d-8fe9-1a33ff566360', '2027-01-10 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 3, '01a2ff15-5290-7778-b077-75299e4a9936', 71.00, 'points', '01a2ff15-528f-758e-91b9-26d9de6979a6', '2027-01-18 08:00:00+00'),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 4, '01a2ff15-52bb-722c-9151-cee9b17a3cc9', -71.00, 'order', '01a2ff15-52b9-76ae-a772-2dcdb1fb3b64', '2027-01-18 08:00:00+00');
INSERT INTO wallets VALUES
  ('01a2ff15-4ff2-770a-be53-b6a0e289b254', 0.00),
  ('01a2ff15-50ba-75bc-9f42-57c6e99d2949', 25.00),
  ('01a2ff15-50e0-70cc-89b8-85059691519a', 0.00),
  ('01a2ff15-5351-7618-8698-c202858c18d4', 0.00),
  ('01a2ff15-54bb-712a-b568-fd65ef6fae93', 0.00);
INSERT INTO withdrawals OVERRIDING SYSTEM VALUE VALUES
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-53ff-75a7-a234-2392c3d5569b', 1, 'AE070331234567890123456', NULL, 60.00, 6000, 'requested', NULL, NULL, '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5451-71ee-914f-ceabf08fcbad', 2, 'AE070331234567890123456', 'Test Queen', 50.00, 5000, 'approved', NULL, NULL, '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-5469-7785-9dc2-e36f2a6063e7', 3, 'AE070331234567890123456', 'Test Queen', 50.00, 5000, 'paid', NULL, NULL, '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00'),
  ('01a2ff15-5351-7618-8698-c202858c18d4', '01a2ff15-548e-752c-97f1-07345939b70a', 4, 'AE070331234567890123456', 'Test Queen', 50.00, 5000, 'rejected', 'by_staff', NULL, '2027-01-18 08:00:00+00', '2027-01-18 08:00:00+00');
SELECT pg_catalog.setval('addresses_seq_seq', 4, true);
SELECT pg_catalog.setval('campaigns_seq_seq', 1, true);
SELECT pg_catalog.setval('card_actions_seq_seq', 10, true);
SELECT pg_catalog.setval('cart_items_seq_seq', 14, true);
SELECT pg_catalog.setval('notifications_seq_seq', 43, true);
SELECT pg_catalog.setval('orders_seq_seq', 100012, true);
SELECT pg_catalog.setval('point_entries_seq_seq', 46, true);
SELECT pg_catalog.setval('products_seq_seq', 2, true);
SELECT pg_catalog.setval('referrals_seq_seq', 1, true);
SELECT pg_catalog.setval('return_requests_seq_seq', 5, true);
SELECT pg_catalog.setval('reviews_seq_seq', 2, true);
SELECT pg_catalog.setval('seller_applications_seq_seq', 1, true);
SELECT pg_catalog.setval('sign_in_codes_seq_seq', 5, true);
SELECT pg_catalog.setval('staff_actions_seq_seq', 37, true);
SELECT pg_catalog.setval('ticket_messages_seq_seq', 1, true);
SELECT pg_catalog.setval('tickets_number_seq', 1001, true);
SELECT pg_catalog.setval('tickets_seq_seq', 2, true);
SELECT pg_catalog.setval('tier_changes_seq_seq', 9, true);
SELECT pg_catalog.setval('users_seq_seq', 5, true);
SELECT pg_catalog.setval('wallet_transactions_seq_seq', 6, true);
SELECT pg_catalog.setval('withdrawals_seq_seq', 4, true);
