create table requests (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	kind text not null,
	number text not null,
	status text not null,
	-- Whether the status puts it in someone's To do list. It keeps that list's index small.
	waiting boolean not null,
	title text not null,
	part_count int not null default 1,
	starts_at timestamptz,
	requester_id uuid not null,
	department_id uuid,
	created_at timestamptz not null,
	search text collate "C" generated always as (fold(number || ' ' || title)) stored,
	primary key (org_id, id),
	unique (org_id, number),
	foreign key (org_id, requester_id) references members,
	foreign key (org_id, department_id) references departments
);
create index on requests (org_id, requester_id, created_at, id);
create index on requests (org_id, created_at, id) where waiting;
create index on requests (org_id, requester_id) where waiting;
call isolate('requests');

create table request_events (
	org_id uuid not null default current_org(),
	request_id uuid not null,
	id bigint generated always as identity,
	action text not null,
	status text not null,
	actor_id uuid,
	on_behalf_of_id uuid,
	note text,
	self_decided boolean not null default false,
	at timestamptz not null,
	primary key (org_id, request_id, id),
	foreign key (org_id, request_id) references requests,
	foreign key (org_id, actor_id) references members,
	foreign key (org_id, on_behalf_of_id) references members
);
call isolate('request_events');
call append_only('request_events');

-- Only approvers who can act today. Requests are routed through this on every read, so they
-- follow a change of approver and fall to the admins when one leaves.
create view department_approvers with (security_invoker) as
select d.id as department_id, m.id, m.name
from departments d
join members m on m.org_id = d.org_id and m.id = d.approver_id
where m.active and m.auth_subject is not null and m.roles && '{approver,admin}';

create table stand_ins (
	org_id uuid not null default current_org(),
	member_id uuid not null,
	stand_in_id uuid not null,
	first_day date not null,
	last_day date not null check (last_day >= first_day),
	primary key (org_id, member_id),
	foreign key (org_id, member_id) references members,
	foreign key (org_id, stand_in_id) references members
);
create index on stand_ins (org_id, stand_in_id);
call isolate('stand_ins');

create view able_stand_ins with (security_invoker) as
select s.member_id, 'admin' = any (away.roles) as for_admin, s.first_day, s.last_day, m.id, m.name
from stand_ins s
join members away on away.org_id = s.org_id and away.id = s.member_id
join members m on m.org_id = s.org_id and m.id = s.stand_in_id
where away.active and m.active and m.roles && '{approver,admin}';

create function move_undecided_requests() returns trigger language plpgsql as $$
begin
	update requests set department_id = new.department_id
	where org_id = new.org_id and requester_id = new.id and status = 'submitted'
		-- A walk-in that a guard registered belongs to its host's department, and stays there.
		and department_id is not distinct from old.department_id;
	return null;
end $$;

create trigger move_undecided_requests after update of department_id on members for each row
when (old.department_id is distinct from new.department_id)
execute function move_undecided_requests();
