/**
 * Version N of the schema is the first N lists of statements, each valid in both SQLite and
 * PostgreSQL. A released list never changes: add another.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table organisations (id text primary key, name text not null)`,

    `create table members (
      user_id text primary key,
      org_id text not null references organisations (id),
      email text not null,
      role text not null,
      removed integer not null,
      unique (org_id, email))`,
    `create unique index members_by_email on members (email) where removed = 0`,

    `create table tokens (
      hash text primary key,
      user_id text not null references members (user_id),
      expires_at_ms double precision not null)`,

    `create table sign_in_codes (
      address_hash text primary key,
      salt text not null,
      hash text not null,
      tries integer not null,
      expires_at_ms double precision not null)`,
    `create index sign_in_codes_by_expiry on sign_in_codes (expires_at_ms)`,

    `create table rate_windows (
      key_hash text primary key,
      uses integer not null,
      expires_at_ms double precision not null)`,
    `create index rate_windows_by_expiry on rate_windows (expires_at_ms)`,

    `create table campaigns (
      id text primary key,
      org_id text not null references organisations (id),
      name text not null,
      description text not null,
      start_date text not null,
      end_date text not null,
      sequence_json text not null,
      created_by text not null references members (user_id),
      created_at_ms double precision not null)`,
    `create index campaigns_by_org on campaigns (org_id)`,

    `create table work_orders (
      id text primary key,
      org_id text not null references organisations (id),
      campaign_id text references campaigns (id) on delete set null,
      title text not null,
      site_name text not null,
      type text not null,
      assignee_id text references members (user_id),
      status text not null,
      due_date text not null)`,
    `create index work_orders_by_assignee on work_orders (org_id, assignee_id)`,
    `create index work_orders_by_campaign on work_orders (campaign_id)`,

    // The rarest column leads each index. Where org_id led, PostgreSQL without fresh statistics
    // read all of an organisation's samples for every batch.
    `create table records (
      org_id text not null,
      kind text not null,
      id text not null,
      user_id text not null,
      revision integer not null,
      parent_id text,
      at_ms double precision not null,
      json text,
      primary key (id, kind, org_id))`,
    `create index records_by_parent on records (parent_id, kind, org_id, at_ms, id, user_id)`,
    `create index sessions_by_time on records (org_id, kind, at_ms, id) where kind = 'session'`,

    `create table feedback_facts (
      org_id text not null,
      id text not null,
      category text not null,
      automatic integer not null,
      carrier_json text not null,
      area integer,
      primary key (org_id, id))`,
    `create index feedback_by_kind on feedback_facts (org_id, category, automatic, carrier_json)`,
    `create index feedback_by_area on feedback_facts (org_id, area)`,

    `create table floor_plans (
      org_id text not null,
      session_id text not null,
      user_id text not null,
      jpeg bytea not null,
      primary key (org_id, session_id))`,
  ],
  [
    `alter table sign_in_codes rename column address_hash to request_hash`,
    `alter table sign_in_codes add column address_hash text not null default ''`,
    `alter table sign_in_codes add column tries_elsewhere integer not null default 0`,
    `update sign_in_codes set address_hash = request_hash`,
    `create index sign_in_codes_by_address on sign_in_codes (address_hash)`,

    `alter table members add column stored_bytes double precision not null default 0`,
    `update members set stored_bytes = used.bytes from (
      select user_id, sum(300 + coalesce(size, 0)) as bytes from (
        select user_id, octet_length(json) as size from records
        union all select user_id, octet_length(jpeg) from floor_plans) as sizes
      group by user_id) as used
      where used.user_id = members.user_id`,
  ],
];
