/** SQL that breaks the scratch database, to show that the simulation notices. */
export const PLANTED_FAULTS = {
  // Without the unique key, a day whose total rises earns its lower thresholds again.
  'double-award': `
    alter table ledger_entries drop constraint ledger_entries_walker_id_fiscal_year_kind_ref_id_key`,
  // The walker is charged and gets a receipt, but no school gets the points.
  'lost-donation': `
    create function delete_donation() returns trigger language plpgsql as $$
    begin
      delete from donations where id = new.id;
      return null;
    end $$;
    create sequence donation_numbers;
    create trigger donations_delete_one after insert on donations
      for each row when (nextval('donation_numbers') = 3) execute function delete_donation()`,
};
