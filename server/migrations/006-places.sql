create table buildings (
	org_id uuid not null default current_org() references orgs,
	id uuid not null default gen_random_uuid(),
	name text not null,
	lat double precision,
	lng double precision,
	archived boolean not null default false,
	search text collate "C" generated always as (fold(name)) stored,
	primary key (org_id, id),
	check ((lat is null) = (lng is null))
);
create table saved_places (like buildings including all, foreign key (org_id) references orgs);

create unique index building_name_taken on buildings (org_id, search) where not archived;
create unique index saved_place_name_taken on saved_places (org_id, search) where not archived;
call isolate('buildings');
call isolate('saved_places');

create view known_places with (security_invoker) as
select 'building' as kind, id, name, lat, lng, search from buildings where not archived
union all
select 'saved', id, name, lat, lng, search from saved_places where not archived;

create table areas (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	building_id uuid not null,
	name text not null,
	technician_id uuid,
	points text[] not null default '{}',
	archived boolean not null default false,
	search text collate "C" generated always as (fold(name)) stored,
	primary key (org_id, id),
	foreign key (org_id, building_id) references buildings,
	foreign key (org_id, technician_id) references members
);
create unique index area_name_taken on areas (org_id, building_id, search) where not archived;
create index on areas (org_id, technician_id);
call isolate('areas');
