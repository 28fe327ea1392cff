create table announcements (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	author_id uuid not null,
	title text not null,
	body text not null,
	-- Department ids. Empty means everyone.
	audience uuid[] not null,
	published_at timestamptz not null,
	edited_at timestamptz,
	withdrawn boolean not null default false,
	mailed boolean not null default false,
	search text collate "C" generated always as (fold(title)) stored,
	primary key (org_id, id),
	foreign key (org_id, author_id) references members
);
create index on announcements (org_id, published_at, id);
call isolate('announcements');

create table announcement_receipts (
	org_id uuid not null default current_org(),
	announcement_id uuid not null,
	member_id uuid not null,
	delivered_at timestamptz not null,
	read_at timestamptz,
	primary key (org_id, announcement_id, member_id),
	foreign key (org_id, announcement_id) references announcements,
	foreign key (org_id, member_id) references members
);
call isolate('announcement_receipts');

create function in_audience(audience uuid[], department uuid) returns boolean
language sql immutable parallel safe
return audience = '{}' or (department = any (audience)) is true;
