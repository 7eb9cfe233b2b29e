export default `
-- Staff have seen or exported the address, so the prize may already be in the post.
alter table prizes add column is_address_disclosed boolean not null default false;

update prizes set is_address_disclosed = true
where is_address_locked
  or id::text in (select target_id::text from audit_events where action = 'prizes.viewAddress');
`;
