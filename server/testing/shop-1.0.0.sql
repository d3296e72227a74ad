-- A small shop as version 1.0.0 wrote it, for the tables of migrations 001 to 006. Never regenerate it.
INSERT INTO users OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-05d7-7718-9431-0f864c75d866', 1, '+971500000001', NULL, NULL, NULL, NULL, NULL, 'en', 'staff', '8QSD5M4B', false, false, '2027-01-10 08:00:00+00', NULL),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 2, '+971550000001', NULL, NULL, 'Noor Queen', NULL, NULL, 'en', 'shopper', 'K52K2EQK', false, false, '2027-01-10 08:00:00+00', NULL),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 3, '+971550000002', NULL, NULL, NULL, NULL, NULL, 'en', 'shopper', 'CCMVEBFU', false, false, '2027-01-10 08:00:00+00', NULL),
  ('01a2eaa3-088c-7763-9068-accefe759c11', 4, NULL, NULL, NULL, NULL, NULL, NULL, 'en', 'shopper', NULL, false, false, '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00');
INSERT INTO addresses OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-06ec-7614-bbdc-3f91458a17da', 1, NULL, 'dubai', 'Al Barsha', '23rd Street', 'Villa 7', '+971550000001', NULL, NULL, true),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07d2-7039-851b-2dec98ea47e2', 2, NULL, 'dubai', 'Al Barsha', '23rd Street', 'Villa 7', '+971550000002', NULL, NULL, true);
INSERT INTO campaigns OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0671-72c4-9882-9c0238f245cf', 1, 'Eid', NULL, 2.00, '2027-01-01 00:00:00+00', '2027-02-01 00:00:00+00', NULL, 1);
INSERT INTO card_payments VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-073e-740f-9261-909e337cbbf8', 300.00, '4242', 'taken', true, false, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07da-75d8-8e44-9efc35a55fca', 500.00, '4242', 'captured', true, false, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-08b4-76af-afe0-910cb6e15bab', 225.00, '4242', 'captured', true, false, NULL, NULL, '2027-01-10 08:00:00+00');
INSERT INTO card_actions OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07f1-755c-af7f-0a6aea5e91f1', 1, '01a2eaa3-07da-75d8-8e44-9efc35a55fca', 'capture', 500.00, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-0879-769e-a629-d0f1bb61c0fa', 2, '01a2eaa3-07da-75d8-8e44-9efc35a55fca', 'refund', 250.00, 'done', 1, '2027-01-10 08:00:20+00', NULL),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-08d2-76bd-8089-4b0d68e357b2', 3, '01a2eaa3-08b4-76af-afe0-910cb6e15bab', 'capture', 225.00, 'done', 1, '2027-01-10 08:00:20+00', NULL);
INSERT INTO categories VALUES
  ('01a2eaa3-0645-753c-a5d8-eed4445bb1aa', NULL, '{01a2eaa3-0645-753c-a5d8-eed4445bb1aa}', 'Category 01a2eaa3-063d-754b-92e5-6b0ab5e54193', NULL, NULL, 1, '''0'' ''01'' ''01a2eaa3'' ''01a2eaa3063d754b92e56b0ab5e54193'' ''063'' ''063d'' ''2'' ''3'' ''3063'' ''5'' ''54193'' ''56'' ''6'' ''6b0ab5e54193'' ''754'' ''754b'' ''92'' ''92e5'' ''a'' ''ab'' ''b'' ''category'' ''d'' ''e'' ''eaa''');
INSERT INTO products OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0657-71b9-b4e6-ca115035703f', 1, '01a2eaa3-0645-753c-a5d8-eed4445bb1aa', NULL, 'K1', 'Kettle', 'غلاية', 'Saqr', 300.00, 994, '{}', true, false, 5, 1, DEFAULT, DEFAULT, '{01a2eaa3-0645-753c-a5d8-eed4445bb1aa}', 'K1', 'saqr', '''#'' ''#01a2eaa3-0645-753c-a5d8-eed4445bb1aa'' ''kettle'' ''saqr'' ''غلايه''', '{2027-02-04}', '{400.00}', '{25}', '2027-02-04');
INSERT INTO idempotency_keys VALUES
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 'AQlDTYVNmDUfbVeNJ8qkAebMZlasC8-EZmI0TI9cmoM', '8l2c_csJfcndc4ll6fL6VSjfKLvJjzgRrsaTcyXGho0', '{"points": 1000, "amountAed": "10.00", "balanceAed": "10.00", "clearedPoints": 4350}');
INSERT INTO notifications OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 1, '01a2eaa3-068d-77fe-a36a-fa1fc286a6d3', 'tier_rose', '{"tier": "guard"}', NULL, '01a2eaa3-0689-70fb-90da-62f5778d710b', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 2, '01a2eaa3-069e-737c-8966-21acac07daf2', 'points_granted', '{"points": 5000}', NULL, '01a2eaa3-069c-70fc-b193-6a81529c17a7', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 3, '01a2eaa3-06aa-7409-a0a9-6feb94f968a9', 'points_granted', '{"points": 5000}', NULL, '01a2eaa3-06a8-71ba-9965-38c642ad2b9c', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 4, '01a2eaa3-06b5-764b-974c-f11056d6d930', 'points_granted', '{"points": 5000}', NULL, '01a2eaa3-06b1-747a-abef-62cac72da5c1', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 5, '01a2eaa3-06be-7289-9bd9-cbbee609eb18', 'points_granted', '{"points": 5000}', NULL, '01a2eaa3-06bc-7649-9213-b46b45d2ad1f', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 6, '01a2eaa3-06be-7289-9bd9-cc648ff5bc4a', 'tier_rose', '{"tier": "queen"}', NULL, '01a2eaa3-06bc-7649-9213-b46b45d2ad1f', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 7, '01a2eaa3-06c4-72cd-b177-f5bd7af7488b', 'points_granted', '{"points": 5000}', NULL, '01a2eaa3-06c3-70da-a9dd-cdf2db103aa3', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 8, '01a2eaa3-070f-77fc-aa75-9eca197aebb6', 'order_shipped', '{"orderNumber": 100001}', '01a2eaa3-06fb-713e-a697-77bdda3543da', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 9, '01a2eaa3-071e-77cc-b7ee-fb721d3f2a62', 'order_delivered', '{"orderNumber": 100001}', '01a2eaa3-06fb-713e-a697-77bdda3543da', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 10, '01a2eaa3-07b1-73bb-93e0-e56ccb96cfd4', 'tier_rose', '{"tier": "guard"}', NULL, '01a2eaa3-07ae-752a-9839-61b32f8665b0', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 11, '01a2eaa3-07f0-7338-a5e6-671bc89e773b', 'order_paid', '{"orderNumber": 100003}', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 12, '01a2eaa3-0800-76c1-9d4c-0ba043b9a75c', 'order_shipped', '{"orderNumber": 100003}', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 13, '01a2eaa3-0812-778f-b767-286dfffb88d4', 'order_delivered', '{"orderNumber": 100003}', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 14, '01a2eaa3-0817-71ff-9e6e-d21891dcee29', 'referral_awarded', '{"points": 500}', NULL, '01a2eaa3-0816-7328-8fe3-b5569eddaa67', false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 15, '01a2eaa3-084c-7641-a312-96a80bc0d0a2', 'return_approved', '{"orderNumber": 100003}', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', NULL, false, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 16, '01a2eaa3-086a-7134-9199-6a92e4f0abb5', 'return_refunded', '{"orderNumber": 100003}', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', NULL, false, '2027-01-10 08:00:00+00');
INSERT INTO orders OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-06fb-713e-a697-77bdda3543da', 100001, 'delivered', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000001", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 3, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f", "unitPrice": "300.00", "refundedQty": 0, "campaignName": "Eid", "campaignNameAr": null, "campaignMultiplier": 2}]', 900.00, 100.00, 0.00, 0.00, 800.00, true, 'cod', NULL, 'queen', 2.00, 3200, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-10T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-10T08:00:00.000Z", "status": "delivered"}]', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-074c-720a-a43e-41d3def6d7c8', 100002, 'placed', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000001", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 1, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f", "unitPrice": "300.00", "refundedQty": 0, "campaignName": "Eid", "campaignNameAr": null, "campaignMultiplier": 2}]', 300.00, 0.00, 0.00, 0.00, 300.00, false, 'card', '01a2eaa3-073e-740f-9261-909e337cbbf8', 'queen', 2.00, 1200, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}]', NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', 100003, 'delivered', '{"lat": null, "lng": null, "area": "Al Barsha", "phone": "+971550000002", "street": "23rd Street", "emirate": "dubai", "building": "Villa 7", "recipient": null}', NULL, '[{"qty": 2, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f", "unitPrice": "300.00", "refundedQty": 1, "campaignName": "Eid", "campaignNameAr": null, "campaignMultiplier": 2}]', 600.00, 100.00, 0.00, 0.00, 500.00, true, 'card', '01a2eaa3-07da-75d8-8e44-9efc35a55fca', 'guard', 1.50, 1500, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-10T08:00:00.000Z", "status": "paid"}, {"at": "2027-01-10T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-10T08:00:00.000Z", "status": "delivered"}]', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-08c1-714a-aa94-b0a0e50b67b9', 100004, 'delivered', NULL, NULL, '[{"qty": 1, "title": "Kettle", "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f", "unitPrice": "300.00", "refundedQty": 0, "campaignName": "Eid", "campaignNameAr": null, "campaignMultiplier": 2}]', 300.00, 75.00, 0.00, 0.00, 225.00, true, 'card', '01a2eaa3-08b4-76af-afe0-910cb6e15bab', 'guard', 1.50, 675, '[{"at": "2027-01-10T08:00:00.000Z", "status": "placed"}, {"at": "2027-01-10T08:00:00.000Z", "status": "paid"}, {"at": "2027-01-10T08:00:00.000Z", "status": "shipped"}, {"at": "2027-01-10T08:00:00.000Z", "status": "delivered"}]', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00');
INSERT INTO point_entries OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-0689-70fb-90da-62f5778d710b', 1, 'signup', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'signup', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-068e-75f0-b123-4852211fae04', 2, 'install', 100, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-0690-770a-9148-759ee0acea5a', 3, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-069c-70fc-b193-6a81529c17a7', 4, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-06a8-71ba-9965-38c642ad2b9c', 5, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-06b1-747a-abef-62cac72da5c1', 6, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-06bc-7649-9213-b46b45d2ad1f', 7, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-06c3-70da-a9dd-cdf2db103aa3', 8, 'campaign', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'staff_grant', '{"noteAr": null, "noteEn": "Goodwill"}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-0701-7324-8cd0-11b8b27c1893', 9, 'order', 3200, 2.00, '01a2eaa3-06fb-713e-a697-77bdda3543da', 'pending', '2027-01-13 08:00:00+00', NULL, '{"orderNumber": 100001}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-074d-7089-9d8b-4aa8b9e78a18', 10, 'order', 1200, 2.00, '01a2eaa3-074c-720a-a43e-41d3def6d7c8', 'pending', NULL, NULL, '{"orderNumber": 100002}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-076c-7776-a878-3f38784f639a', 11, 'withdraw', -6000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'withdrawal_requested', '{"amountAed": "60.00", "withdrawalId": "01a2eaa3-0768-772f-b42a-7cee2b2919b6"}', 'withdrawal_requested:01a2eaa3-0768-772f-b42a-7cee2b2919b6', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07ae-752a-9839-61b32f8665b0', 12, 'signup', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'signup', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07b2-762b-b36e-3d77113b7501', 13, 'install', 100, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07b4-7407-a95f-0e133d6377ae', 14, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-0816-7328-8fe3-b5569eddaa67', 16, 'referral', 500, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'referral:01a2eaa3-07a7-76b9-881c-38f3b0229f9b', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-0827-75fb-9841-0aed5ee5ab64', 17, 'review', 50, 1.00, '01a2eaa3-07e3-743d-92c9-b9e882d5f555', 'cleared', '2027-01-10 08:00:00+00', NULL, '{"titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f"}', 'review:01a2eaa3-07e3-743d-92c9-b9e882d5f555:01a2eaa3-0657-71b9-b4e6-ca115035703f', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-0834-71d5-a0fa-5b6f14b3ae35', 18, 'redeem', -1000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'converted', '{"amountAed": "10.00"}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07e4-7319-98b3-ad8588c3bd8d', 15, 'order', 1500, 1.50, '01a2eaa3-07e3-743d-92c9-b9e882d5f555', 'void', '2027-01-17 08:00:00+00', NULL, '{"orderNumber": 100003}', NULL, NULL, 'items_returned', '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-0873-7663-bfd1-c9f97a344156', 19, 'order', 750, 1.50, '01a2eaa3-07e3-743d-92c9-b9e882d5f555', 'pending', '2027-01-17 08:00:00+00', 'kept_after_return', '{"orderNumber": 100003, "refundedQtys": [1]}', NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-088f-704a-9620-adab22c904d6', 21, 'signup', 5000, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'signup', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-0891-742e-ab02-7c6a15495292', 22, 'install', 100, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'install', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-0893-74fa-a25f-7fc01934a2cd', 23, 'phone', 200, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', NULL, '{}', 'phone', NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-08c2-762a-8b3f-1c3fe5a72a45', 24, 'order', 675, 1.50, '01a2eaa3-08c1-714a-aa94-b0a0e50b67b9', 'void', '2027-01-17 08:00:00+00', NULL, '{"orderNumber": 100004}', NULL, NULL, 'account_closed', '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '01a2eaa3-0900-7428-b9f8-2261b143cb11', 25, 'redeem', -5300, 1.00, NULL, 'cleared', '2027-01-10 08:00:00+00', 'account_closed', '{}', NULL, NULL, NULL, '2027-01-10 08:00:00+00');
INSERT INTO point_months VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '2027-01', 30800),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '2027-01', 5350),
  ('01a2eaa3-088c-7763-9068-accefe759c11', '2027-01', 5300);
INSERT INTO product_details VALUES
  ('01a2eaa3-0657-71b9-b4e6-ca115035703f', NULL, NULL, '[{"id": "01a2eaa3-065a-7035-8c50-a20268689b08", "priceAed": "400.00", "checkedAt": "2027-01-05", "sourceName": "High street"}]');
INSERT INTO referrals OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-07ac-76d9-88c1-a974c850ee92', 1, '01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 'awarded', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', '2027-01-10 08:00:00+00');
INSERT INTO retired_phones VALUES
  ('vR7HNaK5Dvq9jhEJuvEci3hmnodj9be7eOaFZMGlJR4');
INSERT INTO return_requests OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-075b-732a-8fc6-f2a418803d9b', 1, '01a2eaa3-06fb-713e-a697-77bdda3543da', 'requested', '[{"qty": 2, "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f"}]', 'Not what I expected', '{}', 'AE070331234567890123456', true, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-0843-7428-bd3a-a77f46ffee3a', 2, '01a2eaa3-07e3-743d-92c9-b9e882d5f555', 'refunded', '[{"qty": 1, "imageId": null, "titleAr": "غلاية", "titleEn": "Kettle", "productId": "01a2eaa3-0657-71b9-b4e6-ca115035703f"}]', 'Not what I expected', '{}', NULL, false, NULL, 250.00, 0.00, 0.00, 250.00, 750, '2027-01-10 08:00:00+00', 20, 2, '2027-01-10 08:00:00+00');
INSERT INTO reviews OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', '01a2eaa3-0824-7553-ad4d-8b183334c977', 1, '01a2eaa3-07e3-743d-92c9-b9e882d5f555', '01a2eaa3-0657-71b9-b4e6-ca115035703f', 5, 'Boils fast', '{}', '2027-01-10 08:00:00+00');
INSERT INTO reward_accounts VALUES
  ('01a2eaa3-05d7-7718-9431-0f864c75d866', 'scout', 0, 0, 0, NULL, NULL, false),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 'queen', 30800, 24800, 4400, '2027-01-13 08:00:00+00', NULL, false),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 'guard', 5350, 4350, 750, '2027-01-17 08:00:00+00', NULL, false),
  ('01a2eaa3-088c-7763-9068-accefe759c11', 'guard', 5300, 0, 0, NULL, NULL, true);
INSERT INTO search_spellings VALUES
  ('catego', 'category'),
  ('atego', 'category'),
  ('ctego', 'category'),
  ('caego', 'category'),
  ('catgo', 'category'),
  ('cateo', 'category'),
  ('categ', 'category'),
  ('eaa', 'eaa'),
  ('aa', 'eaa'),
  ('ea', 'eaa'),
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
  ('saq', 'saqr');
INSERT INTO search_words VALUES
  ('#', 1),
  ('#01a2eaa3-0645-753c-a5d8-eed4445bb1aa', 1),
  ('غلايه', 1),
  ('saqr', 1),
  ('kettle', 1);
INSERT INTO seller_applications OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-078b-712f-b737-392f7cab8e04', 1, 'Falaj Trading K52K2EQK', 'CN1234567', '{01a2eaa3-0645-753c-a5d8-eed4445bb1aa}', '+971550000001', 'new', NULL, '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00');
INSERT INTO settings VALUES
  (true, '2199-01-01 00:00:00+00', NULL);
INSERT INTO staff_actions OVERRIDING SYSTEM VALUE VALUES
  (1, '01a2eaa3-0638-7418-b13e-95f484b89461', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'settings_changed', NULL, '{"launchPeriodEndsAt": "2199-01-01T00:00:00.000Z"}', '2027-01-10 08:00:00+00'),
  (2, '01a2eaa3-064b-727c-8dc8-b18f3c7bde4e', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'category_created', '01a2eaa3-0645-753c-a5d8-eed4445bb1aa', '{"nameEn": "Category 01a2eaa3-063d-754b-92e5-6b0ab5e54193"}', '2027-01-10 08:00:00+00'),
  (3, '01a2eaa3-0667-768c-ba32-056592386c55', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'product_created', '01a2eaa3-0657-71b9-b4e6-ca115035703f', '{"sku": "K1", "brand": "Saqr", "stock": 1000, "titleAr": "غلاية", "titleEn": "Kettle", "priceAed": "300.00", "categoryId": "01a2eaa3-0645-753c-a5d8-eed4445bb1aa", "referencePrices": [{"priceAed": "400.00", "checkedAt": "2027-01-05", "sourceName": "High street"}]}', '2027-01-10 08:00:00+00'),
  (4, '01a2eaa3-0675-733b-a48d-02a37af9fb76', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'campaign_created', '01a2eaa3-0671-72c4-9882-9c0238f245cf', '{"name": "Eid", "endsAt": "2027-02-01T00:00:00.000Z", "startsAt": "2027-01-01T00:00:00.000Z", "bonusMultiplier": 2}', '2027-01-10 08:00:00+00'),
  (5, '01a2eaa3-069f-765f-8c33-ea7362b8d6fc', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'points_granted', '01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '{"points": 5000, "reason": "Goodwill"}', '2027-01-10 08:00:00+00'),
  (6, '01a2eaa3-06ab-71a6-aeac-3a8caa806a5a', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'points_granted', '01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '{"points": 5000, "reason": "Goodwill"}', '2027-01-10 08:00:00+00'),
  (7, '01a2eaa3-06b6-7337-b36f-1c239389e30d', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'points_granted', '01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '{"points": 5000, "reason": "Goodwill"}', '2027-01-10 08:00:00+00'),
  (8, '01a2eaa3-06bf-7632-8763-2d28b322f40d', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'points_granted', '01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '{"points": 5000, "reason": "Goodwill"}', '2027-01-10 08:00:00+00'),
  (9, '01a2eaa3-06c5-71e5-8b7e-2b006def003c', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'points_granted', '01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '{"points": 5000, "reason": "Goodwill"}', '2027-01-10 08:00:00+00'),
  (10, '01a2eaa3-0711-75a1-828a-c36b6f9ad542', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-06fb-713e-a697-77bdda3543da', '{"status": "shipped", "orderNumber": 100001}', '2027-01-10 08:00:00+00'),
  (11, '01a2eaa3-0727-77e5-ad26-72768b81e5d4', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-06fb-713e-a697-77bdda3543da', '{"status": "delivered", "orderNumber": 100001}', '2027-01-10 08:00:00+00'),
  (12, '01a2eaa3-07f3-7678-9979-07a2a589adb7', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', '{"status": "paid", "orderNumber": 100003}', '2027-01-10 08:00:00+00'),
  (13, '01a2eaa3-0808-70bd-aede-406ca11e14c9', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', '{"status": "shipped", "orderNumber": 100003}', '2027-01-10 08:00:00+00'),
  (14, '01a2eaa3-0819-76c6-adb4-bd9c73e2c001', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-07e3-743d-92c9-b9e882d5f555', '{"status": "delivered", "orderNumber": 100003}', '2027-01-10 08:00:00+00'),
  (15, '01a2eaa3-084e-752d-9b23-e1c2f77ba9b9', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'return_status', '01a2eaa3-0843-7428-bd3a-a77f46ffee3a', '{"unfit": [], "status": "approved"}', '2027-01-10 08:00:00+00'),
  (16, '01a2eaa3-087c-77ab-a133-ce98bce1cd42', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'return_status', '01a2eaa3-0843-7428-bd3a-a77f46ffee3a', '{"unfit": [], "status": "refunded"}', '2027-01-10 08:00:00+00'),
  (17, '01a2eaa3-08d4-716d-8b4b-258fa4294ff3', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-08c1-714a-aa94-b0a0e50b67b9', '{"status": "paid", "orderNumber": 100004}', '2027-01-10 08:00:00+00'),
  (18, '01a2eaa3-08e6-77ba-8470-7218aa3f3763', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-08c1-714a-aa94-b0a0e50b67b9', '{"status": "shipped", "orderNumber": 100004}', '2027-01-10 08:00:00+00'),
  (19, '01a2eaa3-08f4-7229-bda8-e25f0f4f2360', '01a2eaa3-05d7-7718-9431-0f864c75d866', 'order_status', '01a2eaa3-08c1-714a-aa94-b0a0e50b67b9', '{"status": "delivered", "orderNumber": 100004}', '2027-01-10 08:00:00+00');
INSERT INTO tickets OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-077a-760d-80a5-f0e41fbc09c1', 1001, 2, '01a2eaa3-06fb-713e-a697-77bdda3543da', 'order', 'open', 'Where is my parcel?', '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00');
INSERT INTO ticket_messages OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-077a-760d-80a5-f0e41fbc09c1', 1, '01a2eaa3-077c-726a-8d8f-efb457507618', false, 'Where is my parcel?', NULL, '2027-01-10 08:00:00+00');
INSERT INTO tier_changes OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-05d7-7718-9431-0f864c75d866', 1, '01a2eaa3-05eb-7246-81d6-9bc1ae8e2b6b', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 2, '01a2eaa3-0687-734c-a6fb-07f94601c80e', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 3, '01a2eaa3-068b-7670-a3b8-0532b74fca9c', 'scout', 'guard', 'signup', '01a2eaa3-0689-70fb-90da-62f5778d710b', 5000, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 4, '01a2eaa3-06bd-75cf-9639-fa98593ab6bb', 'guard', 'queen', 'campaign', '01a2eaa3-06bc-7649-9213-b46b45d2ad1f', 25300, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 5, '01a2eaa3-07ab-7693-86ed-f4e5768f7a18', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 6, '01a2eaa3-07af-75ce-a035-e4768d2606e5', 'scout', 'guard', 'signup', '01a2eaa3-07ae-752a-9839-61b32f8665b0', 5000, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', 7, '01a2eaa3-088e-71ed-b18f-ecb7c7a1c17c', NULL, 'scout', 'joined', NULL, 0, '2027-01-10 08:00:00+00'),
  ('01a2eaa3-088c-7763-9068-accefe759c11', 8, '01a2eaa3-0890-7670-a019-ec6afecb2c0a', 'scout', 'guard', 'signup', '01a2eaa3-088f-704a-9620-adab22c904d6', 5000, '2027-01-10 08:00:00+00');
INSERT INTO wallet_transactions OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 1, '01a2eaa3-0835-73cb-a9ba-e74d5c639324', 10.00, 'points', '01a2eaa3-0834-71d5-a0fa-5b6f14b3ae35', '2027-01-10 08:00:00+00');
INSERT INTO wallets VALUES
  ('01a2eaa3-05d7-7718-9431-0f864c75d866', 0.00),
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', 0.00),
  ('01a2eaa3-07a7-76b9-881c-38f3b0229f9b', 10.00),
  ('01a2eaa3-088c-7763-9068-accefe759c11', 0.00);
INSERT INTO withdrawals OVERRIDING SYSTEM VALUE VALUES
  ('01a2eaa3-0685-733d-a2b6-dfcb3cc64433', '01a2eaa3-0768-772f-b42a-7cee2b2919b6', 1, 'AE070331234567890123456', NULL, 60.00, 6000, 'requested', NULL, NULL, '2027-01-10 08:00:00+00', '2027-01-10 08:00:00+00');
SELECT pg_catalog.setval('addresses_seq_seq', 3, true);
SELECT pg_catalog.setval('campaigns_seq_seq', 1, true);
SELECT pg_catalog.setval('card_actions_seq_seq', 3, true);
SELECT pg_catalog.setval('cart_items_seq_seq', 4, true);
SELECT pg_catalog.setval('notifications_seq_seq', 20, true);
SELECT pg_catalog.setval('orders_seq_seq', 100004, true);
SELECT pg_catalog.setval('point_entries_seq_seq', 25, true);
SELECT pg_catalog.setval('products_seq_seq', 1, true);
SELECT pg_catalog.setval('referrals_seq_seq', 1, true);
SELECT pg_catalog.setval('return_requests_seq_seq', 2, true);
SELECT pg_catalog.setval('reviews_seq_seq', 1, true);
SELECT pg_catalog.setval('seller_applications_seq_seq', 1, true);
SELECT pg_catalog.setval('staff_actions_seq_seq', 19, true);
SELECT pg_catalog.setval('ticket_messages_seq_seq', 1, true);
SELECT pg_catalog.setval('tickets_number_seq', 1001, true);
SELECT pg_catalog.setval('tickets_seq_seq', 2, true);
SELECT pg_catalog.setval('tier_changes_seq_seq', 8, true);
SELECT pg_catalog.setval('users_seq_seq', 4, true);
SELECT pg_catalog.setval('wallet_transactions_seq_seq', 2, true);
SELECT pg_catalog.setval('withdrawals_seq_seq', 1, true);
