create table files (
	org_id uuid not null default current_org(),
	id uuid not null default gen_random_uuid(),
	uploader_id uuid not null,
	-- The record that the file belongs to. Both are null until it is attached.
	owner_kind text,
	owner_id uuid,
	type text not null,
	bytes bytea not null,
	thumbnail bytea,
	created_at timestamptz not null,
	primary key (org_id, id),
	foreign key (org_id, uploader_id) references members,
	check ((owner_kind is null) = (owner_id is null))
);
-- JPEG and PDF are compressed already.
alter table files alter bytes set storage external, alter thumbnail set storage external;
create index on files (org_id, owner_id);
create index unattached_files on files (created_at) where owner_id is null;
call isolate('files');
