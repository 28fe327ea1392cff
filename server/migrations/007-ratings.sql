create table ratings (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	target_type text not null,
	target_id uuid not null,
	-- What the stars count towards: a bus route, a vehicle or a repair area.
	subject_id uuid,
	driver_id uuid,
	author_id uuid not null,
	stars int not null check (stars between 1 and 5),
	comment text not null default '',
	created_at timestamptz not null,
	primary key (org_id, id),
	constraint rated_once unique (org_id, author_id, target_id),
	foreign key (org_id, author_id) references members,
	foreign key (org_id, driver_id) references members
);
create index on ratings (org_id, subject_id, created_at, id) include (stars);
create index on ratings (org_id, driver_id, created_at, id) include (stars);
call isolate('ratings');
