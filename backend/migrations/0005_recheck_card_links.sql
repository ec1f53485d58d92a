-- A link that failed while the gateway was making it may be open or paid there, so each such link is asked about once.
UPDATE "card_links" SET "next_check_at" = now()
FROM "payments"
WHERE "payments"."business_id" = "card_links"."business_id" AND "payments"."id" = "card_links"."payment_id"
  AND "next_check_at" IS NULL AND "gateway_ref" IS NOT NULL
  AND "failure" IN ('cancelled', 'expired', 'gateway_refused');
