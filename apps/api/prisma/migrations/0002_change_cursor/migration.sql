-- Numbers each change to a synced row, per vessel. The lock (the same one that the access module takes) is held
-- to the end of the transaction, so numbers become visible in order and a reader's cursor never skips one.
CREATE FUNCTION note_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed record;
BEGIN
  IF TG_OP = 'DELETE' THEN changed := OLD; ELSE changed := NEW; END IF;
  PERFORM pg_advisory_xact_lock(hashtextextended(changed."vesselId"::text, 0));
  -- Selecting from "Vessel" skips the rows that go because their vessel is being purged.
  INSERT INTO "Change" ("vesselId", "tableName", "rowId", "seq")
  SELECT "id", TG_ARGV[0], changed."id",
    coalesce((SELECT max("seq") FROM "Change" WHERE "vesselId" = changed."vesselId"), 0) + 1
  FROM "Vessel" WHERE "id" = changed."vesselId"
  ON CONFLICT ("vesselId", "tableName", "rowId") DO UPDATE SET "seq" = EXCLUDED."seq";
  RETURN NULL;
END $$;

CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "Equipment"
  FOR EACH ROW EXECUTE FUNCTION note_change('equipment');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "FaultCode"
  FOR EACH ROW EXECUTE FUNCTION note_change('faultCodes');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "MaintenanceTask"
  FOR EACH ROW EXECUTE FUNCTION note_change('tasks');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "ServiceRecord"
  FOR EACH ROW EXECUTE FUNCTION note_change('serviceRecords');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "Document"
  FOR EACH ROW EXECUTE FUNCTION note_change('documents');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "DiagnosticSession"
  FOR EACH ROW EXECUTE FUNCTION note_change('sessions');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "ChatMessage"
  FOR EACH ROW EXECUTE FUNCTION note_change('messages');
CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON "WorkOrder"
  FOR EACH ROW EXECUTE FUNCTION note_change('workOrders');
