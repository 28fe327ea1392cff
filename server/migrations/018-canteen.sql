create table menus (
	org_id uuid not null default current_org() references orgs,
	id uuid not null default gen_random_uuid(),
	date date not null,
	meal text not null,
	meal_order int not null generated always as (array_position('{breakfast,lunch,dinner}'::text[], meal)) stored,
	-- A time on the organisation's clocks and not an instant, so that it follows a change of time zone.
	cut_off text not null,
	cut_off_days_before int not null default 0,
	primary key (org_id, id),
	constraint one_menu_per_meal unique (org_id, date, meal_order)
);
call isolate('menus');

create table dishes (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	menu_id uuid not null,
	position int not null,
	name text not null,
	note text,
	price numeric not null check (price >= 0),
	search text collate "C" generated always as (fold(name)) stored,
	primary key (org_id, id),
	foreign key (org_id, menu_id) references menus on delete cascade
);
create index on dishes (org_id, menu_id, position);
call isolate('dishes');

create table dish_reservations (
	org_id uuid not null default current_org(),
	dish_id uuid not null,
	member_id uuid not null,
	primary key (org_id, dish_id, member_id),
	foreign key (org_id, dish_id) references dishes on delete cascade,
	foreign key (org_id, member_id) references members
);
call isolate('dish_reservations');
