create table visits (
	org_id uuid not null default current_org(),
	request_id uuid not null,
	host_id uuid not null,
	visitor_name text not null,
	visitor_company text not null,
	visitor_email text,
	starts_at timestamptz not null,
	ends_at timestamptz not null check (ends_at > starts_at),
	-- Given on approval, and kept afterwards so that the gate can say why an old pass is invalid.
	pass_code text,
	-- Whether its request is submitted or approved. It keeps the gate's and the sweep's index small.
	open boolean not null default true,
	check_in_at timestamptz,
	check_out_at timestamptz,
	on_site boolean not null generated always as (check_in_at is not null and check_out_at is null) stored,
	primary key (org_id, request_id),
	constraint pass_code_taken unique (org_id, pass_code),
	foreign key (org_id, request_id) references requests,
	foreign key (org_id, host_id) references members
);
create index on visits (org_id, host_id);
create index on visits (org_id, starts_at, request_id) where open;
create index on visits (org_id, host_id) where on_site;
call isolate('visits');

create table visit_links (
	org_id uuid not null default current_org(),
	request_id uuid not null,
	visit_id uuid not null,
	-- One visit each, or cancelling one visit would take away another's room.
	constraint linked_to_one_visit primary key (org_id, request_id),
	foreign key (org_id, request_id) references requests,
	foreign key (org_id, visit_id) references visits
);
create index on visit_links (org_id, visit_id);
call isolate('visit_links');

create table bookable_rooms (
	org_id uuid not null default current_org() references orgs,
	id uuid not null default gen_random_uuid(),
	name text not null,
	use text not null,
	details text,
	archived boolean not null default false,
	search text collate "C" generated always as (fold(name)) stored,
	primary key (org_id, id)
);
create unique index bookable_room_name_taken on bookable_rooms (org_id, search) where not archived;
call isolate('bookable_rooms');

create table room_requests (
	org_id uuid not null default current_org(),
	request_id uuid not null,
	room_id uuid not null,
	purpose text not null,
	starts_at timestamptz not null,
	ends_at timestamptz not null check (ends_at > starts_at),
	-- Whether its request is submitted or approved, and so holds the room.
	open boolean not null default true,
	primary key (org_id, request_id),
	foreign key (org_id, request_id) references requests,
	foreign key (org_id, room_id) references bookable_rooms,
	constraint room_double_booked exclude using gist (
		org_id with =, room_id with =, tstzrange(starts_at, ends_at) with &&
	) where (open)
);
create index on room_requests (ends_at) where open;
call isolate('room_requests');
